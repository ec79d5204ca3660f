import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from '../../../components';

/** Buttons that wrap, and stay level when one of them says why it is disabled. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Inline wrap style={styles.row}>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
