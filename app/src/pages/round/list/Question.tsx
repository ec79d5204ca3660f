import type { AuditItem } from '@hqms/domain/audits';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Pill, Inline, Text } from '../../../components';
import { space } from '../../../theme';
import { useRound } from '../state/context';

interface QuestionProps {
  item: AuditItem;
  /** Why this item stops the audit from being completed, once the user has tried. */
  blocker: string | null;
  /** A shut item sums up its note and photos. */
  isOpen: boolean;
}

export function Question({ item, blocker, isOpen }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const { standardCode, previous } = useRound();
  const source = item.addedInRound
    ? t('round.item.added')
    : item.clauseRef && `${standardCode} ${item.clauseRef}`;
  const hint = [source, !isOpen && item.guidance].filter(Boolean).join(' · ');
  const photos = item.photoIds.length > 0 && t('round.item.photos', { count: item.photoIds.length });
  const remarks = isOpen ? '' : [photos, item.note].filter(Boolean).join(' · ');

  const failures = previous?.failures[item.questionId] ?? 0;
  const failed =
    failures > 1 ? t('round.item.failedRunning', { count: failures }) : t('round.item.failedLast');
  return (
    <View style={styles.question}>
      <Text variant="strong">{item.question}</Text>
      <Inline wrap style={styles.marks}>
        {hint !== '' && (
          <Text variant="caption" numberOfLines={2} style={styles.shrinks}>
            {hint}
          </Text>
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
        {blocker !== null && <Pill tone="bad" icon="warning" label={blocker} />}
      </Inline>
      {remarks !== '' && (
        <Inline gap={space.xs}>
          <Icon name="edit" size={14} tone="accent" />
          <Text variant="caption" tone="accent" numberOfLines={1} style={styles.shrinks}>
            {remarks}
          </Text>
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1, gap: 2 },
  marks: { rowGap: space.xs },
  shrinks: { flexShrink: 1 },
});
