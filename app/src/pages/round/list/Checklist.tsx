import { FlashList, type FlashListRef, type ListRenderItem, type ViewToken } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, useFloatingGap } from '../../../components';
import { TypingScrollView } from '../../../device/keyboard';
import { useOfParts } from '../../../services/audits';
import { useRound, useView } from '../state/context';
import { linesOf, type Line } from '../state/outline';
import type { ViewState } from '../state/view';
import { ItemRow } from './ItemRow';
import { SectionHeading } from './SectionHeading';

/** Room for the dock with its note on two lines. */
const DOCK_CLEARANCE = 116;
/** Keeps a little of the previous row in view above an item that is scrolled to. */
const LEAD_IN = 96;
const NO_ANCHORING = { disabled: true };
const SOME_OF_IT = { itemVisiblePercentThreshold: 30, minimumViewTime: 100 };

/** A row rather than padding, which `scrollToIndex` never scrolls into: the last item would stay under the dock. */
const END = { kind: 'end', key: 'end' } as const;
type Row = Line | typeof END;

function DockRoom(): ReactElement {
  return <View style={{ height: useFloatingGap() + DOCK_CLEARANCE }} />;
}

const keyOf = (row: Row): string => row.key;
const kindOf = (row: Row): string => row.kind;
const drawLine: ListRenderItem<Row> = ({ item }) => {
  if (item.kind === 'end') return <DockRoom />;
  return item.kind === 'item' ? <ItemRow id={item.key} /> : <SectionHeading section={item.section} />;
};

export function Checklist(): ReactElement {
  const { controller } = useRound();
  // Items only ever join or leave at the end, and an answer moves none of them.
  const extent = useOfParts(controller.auditId, (items) => [items.length, items.at(-1)?.id]);
  const only = useView((view) => view.only);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `extent` stands for the items
  const lines = useMemo(() => linesOf(controller.items(), only), [extent, only]);
  return <Lines lines={lines} only={only} />;
}

interface LinesProps {
  lines: readonly Line[];
  /** The filter that `lines` were made with. */
  only: ViewState['only'];
}

const Lines = memo(function Lines({ lines, only }: LinesProps): ReactElement {
  const { t } = useTranslation();
  const { view } = useRound().controller;
  const list = useRef<FlashListRef<Row>>(null);
  const [isLoaded, setLoaded] = useState(false);
  const rows = useMemo(() => (lines.length > 0 ? [...lines, END] : []), [lines]);

  const reached = useRef<ViewState['target']>(null);
  useEffect(() => {
    function follow(): void {
      const { target } = view.state;
      if (!isLoaded || !target || target === reached.current || only !== view.state.only) return;
      const index = lines.findIndex((line) => line.key === target.key);
      // A line that is not there yet is scrolled to when the list next changes.
      if (index < 0) return;
      reached.current = target;
      const viewOffset = lines[index]?.kind === 'item' ? -LEAD_IN : 0;
      void list.current?.scrollToIndex({ index, viewOffset, animated: false });
    }
    follow();
    return view.subscribe(follow);
  }, [view, lines, only, isLoaded]);

  const followSection = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Row>[] }) => {
      const shown = viewableItems.flatMap(({ item }) => (item.kind === 'end' ? [] : [item.section]));
      if (shown.length > 0 && !shown.some((section) => section === view.state.section))
        view.set({ section: shown[0] });
    },
    [view],
  );

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={drawLine}
      renderScrollComponent={TypingScrollView}
      onLoad={() => setLoaded(true)}
      onViewableItemsChanged={followSection}
      viewabilityConfig={SOME_OF_IT}
      maintainVisibleContentPosition={NO_ANCHORING}
      ListEmptyComponent={
        <EmptyState
          icon="tick"
          tone="good"
          title={t('round.nothingPending')}
          hint={t('round.nothingPendingHint')}
        />
      }
      style={styles.list}
    />
  );
});

const styles = StyleSheet.create({ list: { flex: 1 } });
