import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../theme';
import { Inline } from '../base/Stack';

/** Buttons that wrap. On a phone they share out each line, so that no edge is ragged. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { isPhone } = useLayout();
  return (
    <Inline wrap>
      {Children.map(children, (child) => child && <View style={isPhone && styles.growing}>{child}</View>)}
    </Inline>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
