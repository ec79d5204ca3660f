import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact, Facts, Row, Rows, Stack, Text, useFormat } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import type { WholeAudit } from '../../../services/audits';
import { usePeople } from '../../../services/core';

interface FactsProps {
  audit: WholeAudit;
}

export function PlanFacts({ audit, children }: FactsProps & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople();
  return (
    <Facts>
      <Fact label={t('round.audit.standard')} value={`${audit.standardCode} · ${audit.standardTitle}`} />
      <Fact label={t('round.audit.leadAuditor')} value={people.nameOf(audit.leadAuditorId)} />
      <Fact label={t('round.audit.scheduled')} value={format.fullDay(audit.scheduledDate)} />
      {children}
    </Facts>
  );
}

/** Who did what and when, for an audit that has started. */
export function FactsCard({ audit }: FactsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const people = usePeople();
  const { startedAt, completedAt, conclusion, previous } = audit;
  return (
    <Card title={t('round.audit.record')}>
      <PlanFacts audit={audit}>
        {startedAt && <Fact label={t('round.audit.started')} value={format.instant(startedAt)} />}
        {completedAt && (
          <Fact
            label={t('round.audit.completedBy')}
            value={`${people.nameOf(audit.completedById)}, ${format.instant(completedAt)}`}
          />
        )}
      </PlanFacts>
      {conclusion !== null && (
        <Stack gap={2}>
          <Text variant="caption">{t('round.finish.conclusion')}</Text>
          <Text selectable>{conclusion}</Text>
        </Stack>
      )}
      {previous && (
        <Rows>
          <Row
            icon="repeat"
            tone="neutral"
            title={t('round.audit.previous', {
              score: format.score(previous.score),
              day: format.dayOf(previous.completedAt),
            })}
            onPress={() => navigation.push('Audit', { id: previous.auditId })}
          />
        </Rows>
      )}
    </Card>
  );
}
