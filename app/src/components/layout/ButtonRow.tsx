import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../theme';
import { Inline } from '../base/Stack';
import { StretchContext } from './buttonContexts';

/** Buttons that wrap. On a phone they share out each line, so that no edge is ragged. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { isPhone } = useLayout();
  return (
    <Inline wrap style={styles.row}>
      <StretchContext value={isPhone}>{children}</StretchContext>
    </Inline>
  );
}

// Level, also when one of them says why it is disabled.
const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
