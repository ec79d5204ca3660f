import { mayRunAudits } from '@hqms/domain/audits';
import { ACTION_WORK, auditWork, type ActionWork, type AuditWork } from '@hqms/domain/dashboard';
import { isOverseer } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card, EmptyState, ReadFallback, Rows, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { actionResource } from '../../../services/actions';
import { auditResource } from '../../../services/audits';
import { useActor, useViewpoint } from '../../../services/core';
import { ActionRow } from '../../actions/ActionRow';
import { AuditWorkRow } from './AuditWorkRow';
import { useWorkCount } from './useWorkCount';
import { useWorkList, type WorkList } from './useWorkList';

const MOST_OWED = 6;

function useAuditWork(kind: AuditWork): WorkList {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const viewpoint = useViewpoint();
  const filter = auditWork(viewpoint)[kind];
  return useWorkList(auditResource, {
    filter,
    enabled: mayRunAudits(viewpoint.actor),
    row: (audit) => <AuditWorkRow key={audit.id} audit={audit} />,
    allLabel: (count) => t(`dashboard.work.more.${kind}`, { count }),
    openAll: () => navigation.navigate('AuditList', { filter }),
  });
}

function useActionWork(kind: ActionWork, options: { enabled?: boolean; most?: number }): WorkList {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const filter = ACTION_WORK[kind];
  return useWorkList(actionResource, {
    ...options,
    filter,
    row: (action) => <ActionRow key={action.id} action={action} />,
    allLabel: (count) => t(`dashboard.work.more.${kind}`, { count }),
    openAll: () => navigation.navigate('ActionList', { filter }),
  });
}

interface MyWorkProps {
  style?: StyleProp<ViewStyle>;
}

export function MyWork({ style }: MyWorkProps): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const count = useWorkCount();
  const lists = [
    useAuditWork('unfinished'),
    useActionWork('owed', { most: MOST_OWED }),
    useAuditWork('due'),
    useActionWork('toVerify', { enabled: isOverseer(actor) }),
    useAuditWork('readyToClose'),
    useAuditWork('upcoming'),
  ];
  const rows = lists.flatMap((list) => list.rows);
  const reads = lists.map((list) => list.read);
  // Rows that arrived one list at a time would move under a finger.
  const isLoading = reads.some((read) => read.loading);
  const error = reads.find((read) => read.error)?.error ?? null;
  const refetch = (): Promise<unknown> =>
    Promise.all(reads.filter((read) => read.error).map((read) => read.refetch()));

  return (
    <Card
      title={t('dashboard.work.title')}
      trailing={count > 0 && <Text variant="small">{t('dashboard.work.waiting', { count })}</Text>}
      style={style}
    >
      {!isLoading && rows.length > 0 && <Rows>{rows}</Rows>}
      {isLoading || error ? (
        <ReadFallback read={{ error, refetch }} />
      ) : (
        rows.length === 0 && (
          <EmptyState
            icon="tick"
            tone="good"
            title={t('dashboard.work.none')}
            hint={t('dashboard.work.noneHint')}
          />
        )
      )}
    </Card>
  );
}
