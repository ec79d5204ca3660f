import { answeredIn, totalOf, type Audit } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordCard, RecordMark, Text, useFormat } from '../../components';
import { usePeople } from '../../services/core';
import { useAuditStatus } from './status';
import { useAuditCaption } from './useAuditCaption';

interface AuditCardProps {
  audit: Audit;
  selected?: boolean;
  onPress: (id: Id) => void;
}

function useProgress(audit: Audit): ComponentProps<typeof RecordCard>['progress'] {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, tally, actionCount: count, verifiedCount } = audit;
  if (status === 'inProgress') {
    const [done, total] = [answeredIn(tally), totalOf(tally)];
    return { value: done / total, label: t('audits.card.answered', { done, total }) };
  }
  if (!audit.completedAt) return undefined;
  return {
    value: count === 0 ? 1 : verifiedCount / count,
    label:
      count === 0 ? t('audits.card.noActions') : t('audits.card.verified', { done: verifiedCount, count }),
    figure: format.score(audit.score),
    tone: verifiedCount === count ? 'good' : 'warning',
  };
}

export const AuditCard = memo(function AuditCard({ audit, selected, onPress }: AuditCardProps): ReactElement {
  const { t } = useTranslation();
  const captionOf = useAuditCaption();
  const lead = usePeople().nameOf(audit.leadAuditorId);
  const progress = useProgress(audit);
  const questions = t('audits.card.questions', { count: totalOf(audit.tally) });
  return (
    <RecordCard
      icon="audit"
      title={audit.title}
      caption={captionOf(audit)}
      status={useAuditStatus(audit)}
      trailing={<RecordMark id={audit.id} />}
      progress={progress}
      selected={selected}
      onPress={() => onPress(audit.id)}
    >
      {!progress && (
        <Text variant="caption" numberOfLines={2}>
          {audit.cancelReason ?? `${lead} · ${questions}`}
        </Text>
      )}
    </RecordCard>
  );
});
