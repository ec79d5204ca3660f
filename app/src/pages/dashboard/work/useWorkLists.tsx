import { workFilters } from '@hqms/domain/dashboard';
import type { ActionWork, AuditWork, DocumentWork, WorkFilters } from '@hqms/domain/dashboard';
import { useAppNavigation, type AppNavigation } from '../../../navigation';
import { actionResource } from '../../../services/actions';
import { auditResource } from '../../../services/audits';
import { complaintResource } from '../../../services/complaints';
import { useViewpoint } from '../../../services/core';
import { documentResource } from '../../../services/documents';
import { orderResource } from '../../../services/maintenance';
import { assignmentResource } from '../../../services/training';
import { ActionRow } from '../../actions/ActionRow';
import { ComplaintRow } from '../../complaints/ComplaintRow';
import { DocumentRow } from '../../documents/DocumentRow';
import { OrderRow } from '../../maintenance/orders/OrderRow';
import { AssignmentRow } from '../../training/assignments/AssignmentRow';
import { AuditWorkRow } from './AuditWorkRow';
import { useWorkList, type WorkList } from './useWorkList';

const MOST_OWED = 6;

interface Shared {
  filters: Partial<WorkFilters>;
  navigation: AppNavigation;
  withRows: boolean;
}

const useAuditWork = (kind: AuditWork, { filters, navigation, withRows }: Shared): WorkList =>
  useWorkList(auditResource, {
    ...{ kind, withRows, filter: filters[kind] },
    row: (audit) => <AuditWorkRow key={audit.id} audit={audit} />,
    openAll: () => navigation.navigate('AuditList', { filter: filters[kind] ?? {} }),
  });

const useActionWork = (
  kind: ActionWork,
  { filters, navigation, withRows }: Shared,
  most?: number,
): WorkList =>
  useWorkList(actionResource, {
    ...{ kind, withRows, most, filter: filters[kind] },
    row: (action) => <ActionRow key={action.id} action={action} />,
    openAll: () => navigation.navigate('ActionList', { filter: filters[kind] ?? {} }),
  });

const useDocumentWork = (kind: DocumentWork, { filters, navigation, withRows }: Shared): WorkList =>
  useWorkList(documentResource, {
    ...{ kind, withRows, filter: filters[kind] },
    row: (document) => <DocumentRow key={document.id} document={document} />,
    openAll: () => navigation.navigate('Documents', { view: kind }),
  });

/** Every kind of work, in the order shown. Without rows it only counts, which takes one request. */
export function useWorkLists({ withRows }: { withRows: boolean }): WorkList[] {
  const navigation = useAppNavigation();
  const viewpoint = useViewpoint();
  const { userId } = viewpoint.actor;
  const filters = workFilters(viewpoint);
  const shared = { filters, navigation, withRows };
  return [
    useAuditWork('unfinished', shared),
    useActionWork('owed', shared, MOST_OWED),
    useAuditWork('due', shared),
    useActionWork('toVerify', shared),
    useAuditWork('readyToClose', shared),
    useWorkList(complaintResource, {
      ...{ kind: 'complaints', withRows, filter: filters.complaints },
      row: (one) => <ComplaintRow key={one.id} complaint={one} />,
      openAll: () => navigation.navigate('Complaints', { assigneeId: userId }),
    }),
    useWorkList(orderResource, {
      ...{ kind: 'orders', withRows, filter: filters.orders },
      row: (one) => <OrderRow key={one.id} order={one} />,
      openAll: () => navigation.navigate('Maintenance', { section: 'orders', assigneeId: userId }),
    }),
    useDocumentWork('toApprove', shared),
    useWorkList(assignmentResource, {
      ...{ kind: 'training', withRows, filter: filters.training },
      row: (one) => <AssignmentRow key={one.id} assignment={one} />,
      openAll: () => navigation.navigate('Training', { userId }),
    }),
    useDocumentWork('toAcknowledge', shared),
    useAuditWork('upcoming', shared),
  ];
}

/** How much waits for the user now. Audits planned for a later day are listed but not counted. */
export const waitingIn = (lists: readonly WorkList[]): number =>
  lists.reduce((sum, { kind, count = 0 }) => sum + (kind === 'upcoming' ? 0 : count), 0);
