import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OnKeyboard, TypingScrollView } from '../../device/keyboard';
import { usePlacement } from '../../navigation';
import { colors, size, space, useLayout } from '../../theme';
import { SyncBanner } from '../sync/SyncBanner';
import { ClearanceContext, useBottomClearance, useFloatingGap } from './clearance';
import { Dock } from './Dock';
import { Glow } from './Glow';
import { RevealContext } from './reveal';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** Stays put under the header: status tabs, filters, search. */
  toolbar?: ReactNode;
  /** Buttons that float at the bottom. */
  dock?: ReactNode;
  /** Beside the docked buttons: progress, or why one is disabled. */
  dockNote?: string | null;
  /** How far the dock starts from the content's left edge, to clear a side column. */
  dockIndent?: number;
  /** False when the content scrolls by itself: a `RecordList`, `ListDetail` or `ScrollPane`. */
  scroll?: boolean;
  /** One centred column, for forms and menus. */
  narrow?: boolean;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { toolbar, dock, dockNote, dockIndent = 0, scroll = true, narrow, children, ...header } = props;
  const insets = useSafeAreaInsets();
  const { gutter, width } = useLayout();
  const [dockHeight, setDockHeight] = useState<number>(size.tabBar);
  const floor = useFloatingGap() + (usePlacement().hasTabBar ? size.tabBar + space.gap : 0);
  const side = Math.max(gutter + Math.max(insets.left, insets.right), narrow ? (width - size.form) / 2 : 0);
  const sides = { paddingHorizontal: side };

  return (
    <View style={styles.page}>
      <Glow />
      <View style={[styles.top, sides, { paddingTop: Math.max(insets.top + space.sm, gutter) }]}>
        <ScreenHeader {...header} />
        <SyncBanner />
        {toolbar}
      </View>
      <ClearanceContext value={floor + (dock ? dockHeight : 0) + space.gap}>
        {scroll ? (
          <ScrollPane inset={side}>{children}</ScrollPane>
        ) : (
          <View style={[styles.content, sides]}>{children}</View>
        )}
      </ClearanceContext>
      {dock ? (
        <OnKeyboard
          gap={floor - space.sm}
          onLayout={({ nativeEvent }) => setDockHeight(nativeEvent.layout.height || size.tabBar)}
          style={[styles.dock, { bottom: floor, left: side + dockIndent, right: side }]}
        >
          <Dock note={dockNote}>{dock}</Dock>
        </OnKeyboard>
      ) : null}
    </View>
  );
}

interface ScrollPaneProps {
  children: ReactNode;
  inset?: number;
}

/** A scrolling column of cards whose end stays clear of the tab bar, dock and keyboard. */
export function ScrollPane({ children, inset = 0 }: ScrollPaneProps): ReactElement {
  const paddingBottom = useBottomClearance();
  const pane = useRef<ScrollView>(null);
  const column = useRef<View>(null);
  const reveal = useCallback((part: View) => {
    if (column.current)
      part.measureLayout(column.current, (_, top) =>
        pane.current?.scrollTo({ y: Math.max(0, top - space.card) }),
      );
  }, []);
  return (
    <TypingScrollView
      ref={pane}
      style={styles.fill}
      contentContainerStyle={{ paddingBottom, paddingHorizontal: inset }}
    >
      <View ref={column} style={styles.column}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </TypingScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  top: { gap: space.gap, paddingBottom: space.gap },
  fill: { flex: 1 },
  content: { flex: 1, gap: space.gap },
  column: { gap: space.gap },
  dock: { position: 'absolute', pointerEvents: 'box-none' },
});
