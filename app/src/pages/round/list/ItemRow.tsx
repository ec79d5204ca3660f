import type { AuditItem, Result } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import { memo, useCallback, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OnCardContext, Text } from '../../../components';
import { ParkedNotice } from '../../../components/sync/ParkedNotice';
import { useActionsOf, useAuditItem } from '../../../services/audits';
import { colors, radius, space, tones } from '../../../theme';
import { ItemDetails } from '../finding/ItemDetails';
import { useRound, useView } from '../state/context';
import { Answers } from './Answers';
import { DetailsToggle } from './DetailsToggle';
import { Question } from './Question';
import { Remarks } from './Remarks';
import { ResultPill } from './ResultPill';

/** The list reuses rows, so a row keeps no state of its own. */
export const ItemRow = memo(function ItemRow({ id }: { id: Id }): ReactElement | null {
  const item = useAuditItem(id);
  return item ? <Row item={item} /> : null;
});

function useBlocker({ id, result }: AuditItem): string | null {
  const { t } = useTranslation();
  const hasAction = useActionsOf(id).length > 0;
  if (!useView((view) => view.showsBlockers)) return null;
  if (result === 'pending') return t('round.item.needsAnswer');
  return result === 'nonCompliant' && !hasAction ? t('round.item.needsAction') : null;
}

function Row({ item }: { item: AuditItem }): ReactElement {
  const { id, question, version, result } = item;
  const { controller, isLive, isRoomy } = useRound();
  const isOpen = useView((view) => view.opened[id]) ?? result === 'nonCompliant';
  const isMarked = useView((view) => view.isMarked && view.at === id);
  // Reused rows fall out of document order, so Tab visits one of them and the arrows move between them.
  const isTabStop = useView((view) => !view.usesKeys || view.at === null || view.at === id);
  const focusRequest = useView((view) => (view.usesKeys && isMarked ? view.target : null));
  const blocker = useBlocker(item);

  const card = useRef<View>(null);
  useEffect(() => {
    if (focusRequest && !controller.view.state.dialog) card.current?.focus();
  }, [focusRequest, controller]);

  const answer = useCallback(
    (next: Result) => {
      const held = controller.item(id);
      if (held) controller.answer({ ...held, question, version }, next).catch(controller.report);
    },
    [controller, id, question, version],
  );

  const asked = <Question item={item} />;
  const toggle = <DetailsToggle id={id} isOpen={isOpen} isTabStop={isTabStop} />;
  const answers = isLive ? (
    <View style={isRoomy ? styles.beside : styles.line}>
      <Answers question={question} result={result} isTabStop={isTabStop} onAnswer={answer} />
    </View>
  ) : (
    <View style={styles.line}>
      <ResultPill result={result} />
    </View>
  );
  return (
    <View
      ref={card}
      role="group"
      aria-label={question}
      tabIndex={-1}
      onFocus={() => controller.touch(item)}
      style={[
        styles.card,
        blocker !== null && styles.blocking,
        isMarked && blocker === null && styles.marked,
      ]}
    >
      <OnCardContext value>
        <View style={styles.line}>
          {asked}
          {isRoomy && answers}
          {toggle}
        </View>
        {!isRoomy && answers}
        <ParkedNotice id={id} />
        <Details item={item} isOpen={isOpen} />
      </OnCardContext>
      {blocker !== null && (
        <Text variant="small" style={styles.flag}>
          {blocker}
        </Text>
      )}
    </View>
  );
}

/** Opens just after the answer is painted. A reused row, which was shut for another item, opens at once. */
function Details({ item, isOpen }: { item: AuditItem; isOpen: boolean }): ReactElement {
  const shutFor = useDeferredValue(isOpen ? null : item.id);
  return isOpen && shutFor !== item.id ? <ItemDetails key={item.id} item={item} /> : <Remarks item={item} />;
}

const BORDER = 2;

const styles = StyleSheet.create({
  card: {
    gap: 10,
    marginBottom: 10,
    paddingHorizontal: space.card - BORDER,
    paddingVertical: space.gap,
    borderRadius: radius.card,
    borderWidth: BORDER,
    borderColor: colors.card,
    backgroundColor: colors.card,
    outlineOffset: -BORDER,
    outlineColor: colors.accent,
  },
  blocking: { borderColor: tones.bad.fill },
  // It sits on the border and takes no room, so clearing it moves nothing.
  flag: {
    position: 'absolute',
    top: -9,
    left: space.gap,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    borderRadius: space.sm,
    color: colors.onPrimary,
    backgroundColor: tones.bad.fill,
  },
  marked: { borderColor: colors.accent },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  beside: { flexDirection: 'row', width: 358 },
});
