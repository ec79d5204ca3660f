import type { CorrectiveAction } from '@hqms/domain/actions';
import { mayRunAudits, type AuditItem } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Rows, Text } from '../../../components';
import { useActionsOf, useAuditItems, type WholeAudit } from '../../../services/audits';
import { useActor } from '../../../services/core';
import { Closing } from './Closing';
import { FindingRow } from './FindingRow';
import { useFirstFew } from './useFirstFew';

/** A line for each action, and one for each finding that has none yet. */
function linesOf(
  items: AuditItem[],
  actions: readonly CorrectiveAction[],
): { item: AuditItem; action?: CorrectiveAction }[] {
  return items
    .filter((item) => item.result === 'nonCompliant')
    .flatMap((item) => {
      const own = actions.filter((action) => action.sourceId === item.id);
      return own.length > 0 ? own.map((action) => ({ item, action })) : [{ item }];
    });
}

export function FindingsCard({ audit }: { audit: WholeAudit }): ReactElement {
  const { t } = useTranslation();
  const actions = useActionsOf(audit.id);
  const [shown, more] = useFirstFew(linesOf(useAuditItems(audit.id), actions));
  const mayClose = mayRunAudits(useActor());
  return (
    <Card title={t('round.audit.findings')}>
      {shown.length === 0 ? (
        <Text tone="neutral">
          {t(audit.status === 'inProgress' ? 'round.audit.noFindingsYet' : 'round.audit.noFindings')}
        </Text>
      ) : (
        <Rows>
          {shown.map(({ item, action }) => (
            <FindingRow
              key={action?.id ?? item.id}
              item={item}
              action={action}
              earlierFailures={audit.previous?.failures[item.questionId] ?? 0}
            />
          ))}
        </Rows>
      )}
      {more}
      {audit.status === 'completed' && mayClose && <Closing audit={audit} actions={actions} />}
    </Card>
  );
}
