import type { Result } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OnCardContext, RowText } from '../../../components';
import { ParkedNotice } from '../../../components/sync/ParkedNotice';
import { useActionsOf, useAuditItem, useOfItem } from '../../../services/audits';
import { colors, radius, space, tones } from '../../../theme';
import { ItemDetails } from '../finding/ItemDetails';
import { useRound, useView } from '../state/context';
import { LATE } from '../state/progress';
import { Answers } from './Answers';
import { DetailsToggle } from './DetailsToggle';
import { Question, type QuestionProps } from './Question';
import { Remarks } from './Remarks';

/** The list reuses rows, so a row keeps no state of its own. */
export const ItemRow = memo(function ItemRow({ id }: { id: Id }): ReactElement | null {
  // A finding opens, and an outline clears, just after the answer is painted.
  const item = useOfItem(id, (whole) => whole, [], LATE);
  const hasAction = useActionsOf(id).length > 0;
  const showsBlockers = useView((view) => view.showsBlockers);
  const isOpen = useView((view) => view.opened[id]) ?? item?.result === 'nonCompliant';
  if (!item) return null;
  const { question, questionId, clauseRef, guidance, addedInRound, result } = item;
  return (
    <Card
      {...{ id, question, questionId, clauseRef, guidance, addedInRound, isOpen }}
      blocker={showsBlockers ? blockerOf(result, hasAction) : null}
    />
  );
});

type Blocker = 'needsAnswer' | 'needsAction' | null;

function blockerOf(result: Result, hasAction: boolean): Blocker {
  if (result === 'pending') return 'needsAnswer';
  return result === 'nonCompliant' && !hasAction ? 'needsAction' : null;
}

interface CardProps extends QuestionProps {
  id: Id;
  isOpen: boolean;
  /** Why this item stops the audit from being completed, once the user has tried. */
  blocker: Blocker;
}

/** It is not given the answer, so that a tap redraws the buttons alone. */
const Card = memo(function Card({ id, isOpen, blocker, ...wording }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { controller, isRoomy } = useRound();
  const isMarked = useView((view) => view.isMarked && view.at === id);
  // Reused rows fall out of document order, so Tab visits one of them and the arrows move between them.
  const isTabStop = useView((view) => !view.usesKeys || view.at === null || view.at === id);
  const focusRequest = useView((view) => (view.usesKeys && isMarked ? view.target : null));

  const card = useRef<View>(null);
  useEffect(() => {
    if (focusRequest && !controller.view.state.dialog) card.current?.focus();
  }, [focusRequest, controller]);

  const answers = <Answers id={id} question={wording.question} isTabStop={isTabStop} />;
  return (
    <View
      ref={card}
      role="group"
      aria-label={wording.question}
      tabIndex={-1}
      onFocus={() => controller.touch(id)}
      style={[
        styles.card,
        blocker !== null && styles.blocking,
        isMarked && blocker === null && styles.marked,
      ]}
    >
      <OnCardContext value>
        <View style={styles.line}>
          <Question {...wording} />
          {isRoomy && answers}
          <DetailsToggle id={id} isOpen={isOpen} isTabStop={isTabStop} />
        </View>
        {!isRoomy && answers}
        <ParkedNotice id={id} />
        {isOpen ? <Details key={id} id={id} /> : <Remarks id={id} />}
      </OnCardContext>
      {blocker !== null && (
        <RowText variant="small" style={styles.flag}>
          {t(`round.item.${blocker}`)}
        </RowText>
      )}
    </View>
  );
});

function Details({ id }: { id: Id }): ReactElement | null {
  const item = useAuditItem(id);
  return item ? <ItemDetails item={item} /> : null;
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
});
