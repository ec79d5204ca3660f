import { mayRunAudits } from '@hqms/domain/audits';
import {
  ACTION_WORK,
  assignedWork,
  auditWork,
  type ActionWork,
  type AuditWork,
} from '@hqms/domain/dashboard';
import { mayMaintain } from '@hqms/domain/maintenance';
import { isOverseer } from '@hqms/domain/records';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation';
import { actionResource } from '../../../services/actions';
import { auditResource } from '../../../services/audits';
import { complaintResource } from '../../../services/complaints';
import { useActor, useViewpoint } from '../../../services/core';
import { orderResource } from '../../../services/maintenance';
import { ActionRow } from '../../actions/ActionRow';
import { ComplaintRow } from '../../complaints/ComplaintRow';
import { OrderRow } from '../../maintenance/orders/OrderRow';
import { AuditWorkRow } from './AuditWorkRow';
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

/** Every kind of work, in the order shown. `useWorkCount` counts the same lists. */
export function useWorkLists(): WorkList[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actor = useActor();
  const assigned = assignedWork(actor);
  const { assigneeId } = assigned;
  return [
    useAuditWork('unfinished'),
    useActionWork('owed', { most: MOST_OWED }),
    useAuditWork('due'),
    useActionWork('toVerify', { enabled: isOverseer(actor) }),
    useAuditWork('readyToClose'),
    useWorkList(complaintResource, {
      filter: assigned,
      enabled: isOverseer(actor),
      row: (one) => <ComplaintRow key={one.id} complaint={one} />,
      allLabel: (count) => t('complaints.allMine', { count }),
      openAll: () => navigation.navigate('Complaints', { assigneeId }),
    }),
    useWorkList(orderResource, {
      filter: assigned,
      enabled: mayMaintain(actor),
      row: (one) => <OrderRow key={one.id} order={one} />,
      allLabel: (count) => t('maintenance.allMine', { count }),
      openAll: () => navigation.navigate('Maintenance', { section: 'orders', assigneeId }),
    }),
    useAuditWork('upcoming'),
  ];
}
