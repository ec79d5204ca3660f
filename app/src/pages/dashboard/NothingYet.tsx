import { mayListAudits } from '@hqms/domain/audits';
import { mayMaintain } from '@hqms/domain/maintenance';
import { isAdmin } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, type ButtonProps } from '../../components';
import { useAppNavigation, useCanOpen } from '../../navigation';
import { actionResource } from '../../services/actions';
import { auditResource } from '../../services/audits';
import { complaintResource } from '../../services/complaints';
import { useActor, useCount, useDepartments, useIsOnline, usePeople } from '../../services/core';
import { useFigure } from '../../services/dashboard';
import { documentResource } from '../../services/documents';
import { orderResource } from '../../services/maintenance';
import { assignmentResource } from '../../services/training';
import { useWorkCount } from './work/useWorkCount';

/** True once the server has said that this user can see no record at all. */
export function useHasNothing(): boolean {
  const seesAudits = mayListAudits(useActor());
  const openAudits = useFigure(auditResource, { open: true }, (figures) => figures.openAudits);
  // Counting whole tables is dear, and needless where the Dashboard already has something to show.
  const options = { enabled: useWorkCount() === 0 && openAudits === 0 };
  const audits = useCount(auditResource, {}, { enabled: options.enabled && seesAudits });
  const counts = [
    seesAudits ? audits : 0,
    useCount(actionResource, {}, options),
    useCount(complaintResource, {}, options),
    useCount(orderResource, {}, options),
    useCount(assignmentResource, {}, options),
    useCount(documentResource, {}, options),
  ];
  return useIsOnline() && counts.every((count) => count === 0);
}

/** The first things to create, in the order in which they are needed. */
export function NothingYet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const actor = useActor();
  const setsUp = isAdmin(actor);
  const hasDepartments = useDepartments().active.length > 0;
  const isAlone = usePeople().active.length < 2;

  const steps: (ButtonProps | false)[] = [
    setsUp &&
      !hasDepartments && {
        label: t('dashboard.start.departments'),
        icon: 'department',
        onPress: () => navigation.navigate('Departments'),
      },
    setsUp && {
      label: t('dashboard.start.standard'),
      icon: 'standard',
      onPress: () => navigation.navigate('Standards'),
    },
    canOpen('AuditEditor') && {
      label: t('dashboard.start.audit'),
      icon: 'audit',
      onPress: () => navigation.navigate('AuditEditor'),
    },
    setsUp &&
      isAlone && {
        label: t('dashboard.start.people'),
        icon: 'people',
        onPress: () => navigation.navigate('InviteUser'),
      },
    hasDepartments && {
      label: t('complaints.new'),
      icon: 'complaint',
      onPress: () => navigation.navigate('ComplaintEditor'),
    },
    hasDepartments &&
      mayMaintain(actor) && {
        label: t('maintenance.addEquipment'),
        icon: 'equipment',
        onPress: () => navigation.navigate('EquipmentEditor'),
      },
  ];
  const offered = steps.filter((step) => step !== false);

  return (
    <Card>
      <EmptyState icon="dashboard" title={t('dashboard.start.title')} hint={t('dashboard.start.hint')}>
        {offered.map((step, index) => (
          <Button key={step.label} {...step} variant={index === 0 ? 'primary' : 'secondary'} />
        ))}
      </EmptyState>
    </Card>
  );
}
