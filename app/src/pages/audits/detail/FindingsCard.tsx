import type { CorrectiveAction } from '@hqms/domain/actions';
import { isReadyToClose, mayRunAudits, type AuditItem } from '@hqms/domain/audits';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card, Rows, Text } from '../../../components';
import { useActionsOf, useAuditItems, type WholeAudit } from '../../../services/audits';
import { useActor } from '../../../services/core';
import { Closing } from './Closing';
import { FindingRow } from './FindingRow';
import { useFirstFew } from '../useFirstFew';

interface Line {
  item: AuditItem;
  action?: CorrectiveAction;
}

const isDone = ({ action }: Line): number => Number(action?.status === 'verified');

/** A line for each action, and one for each finding that has none yet. What blocks Close comes first. */
function linesOf(items: AuditItem[], actions: readonly CorrectiveAction[]): Line[] {
  return items
    .filter((item) => item.result === 'nonCompliant')
    .flatMap((item): Line[] => {
      const own = actions.filter((action) => action.sourceId === item.id);
      return own.length > 0 ? own.map((action) => ({ item, action })) : [{ item }];
    })
    .sort((a, b) => isDone(a) - isDone(b));
}

export function FindingsCard({ audit }: { audit: WholeAudit }): ReactElement {
  const { t } = useTranslation();
  const actions = useActionsOf(audit.id);
  const [shown, more] = useFirstFew(linesOf(useAuditItems(audit.id), actions));
  const mayClose = mayRunAudits(useActor());
  const parts = [
    <Fragment key="lines">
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
    </Fragment>,
  ];
  if (audit.status === 'completed' && mayClose)
    parts.push(<Divider key="divider" />, <Closing key="closing" audit={audit} actions={actions} />);
  // With nothing left in its way, Close comes before the list.
  return <Card title={t('round.audit.findings')}>{isReadyToClose(audit) ? parts.reverse() : parts}</Card>;
}
