import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../theme';
import { Inline } from '../base/Stack';

interface ToolbarProps {
  /** Status tabs, on the left. */
  tabs?: ReactNode;
  /** Filter chips. */
  children?: ReactNode;
  /** A `SearchField`, last. It takes the spare width on a narrow screen. */
  search?: ReactNode;
}

export function Toolbar({ tabs, children, search }: ToolbarProps): ReactElement {
  const { isWide } = useLayout();
  const isBeside = isWide && Boolean(tabs);
  return (
    <Inline wrap spread>
      {tabs}
      {children || search ? (
        <Inline wrap style={isBeside ? styles.beside : styles.whole}>
          {children}
          {search ? <Inline style={[styles.search, !isWide && styles.growing]}>{search}</Inline> : null}
        </Inline>
      ) : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  beside: { flexShrink: 1 },
  whole: { width: '100%' },
  search: { flexDirection: 'column', alignItems: 'stretch', flexBasis: 190 },
  growing: { flexGrow: 1, flexBasis: 150 },
});
