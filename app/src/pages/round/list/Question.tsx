import type { AuditItem } from '@hqms/domain/audits';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Inline, Pill, RowText } from '../../../components';
import { space } from '../../../theme';
import { useRound } from '../state/context';

export type QuestionProps = Pick<
  AuditItem,
  'question' | 'questionId' | 'clauseRef' | 'guidance' | 'addedInRound'
>;

/** Its height never changes with an answer or with opening, so the answers beside it stay put. */
export const Question = memo(function Question(item: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const { standardCode, previous } = useRound();
  const source = item.addedInRound
    ? t('round.item.added')
    : item.clauseRef && `${standardCode} § ${item.clauseRef}`;
  const hint = [source, item.guidance].filter(Boolean).join(' · ');

  const failures = previous?.failures[item.questionId] ?? 0;
  const failed =
    failures > 1 ? t('round.item.failedRunning', { count: failures }) : t('round.item.failedLast');
  return (
    <View style={styles.question}>
      <RowText variant="strong">{item.question}</RowText>
      <Inline wrap style={styles.marks}>
        {hint !== '' && (
          <RowText variant="caption" numberOfLines={2} style={styles.shrinks}>
            {hint}
          </RowText>
        )}
        {failures > 0 && (
          <Pill
            tone="bad"
            icon="repeat"
            label={
              previous?.unfixed.includes(item.questionId) ? t('round.item.stillOpen', { failed }) : failed
            }
          />
        )}
      </Inline>
    </View>
  );
});

const styles = StyleSheet.create({
  question: { flex: 1, gap: 2 },
  marks: { rowGap: space.xs },
  shrinks: { flexShrink: 1 },
});
