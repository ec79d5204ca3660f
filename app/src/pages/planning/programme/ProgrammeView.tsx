import { mayRunAudits } from '@hqms/domain/audits';
import { lastOfMonth, nearestWorkingDay, type GridCell } from '@hqms/domain/planning';
import type { Id } from '@hqms/domain/records';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, ReadFallback } from '../../../components';
import { useAppNavigation, useCanOpen } from '../../../navigation';
import { useOrganisation, useViewpoint } from '../../../services/core';
import { ProgrammeGrid } from './ProgrammeGrid';
import { ProgrammeToolbar } from './ProgrammeToolbar';
import { useProgramme, type Opening } from './useProgramme';

function NoDepartments(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mayAdd = useCanOpen()('Departments');
  return (
    <EmptyState
      icon="department"
      title={t('planning.grid.noDepartments')}
      hint={t('planning.grid.noDepartmentsHint')}
    >
      {mayAdd && (
        <Button
          label={t('planning.grid.addDepartments')}
          onPress={() => navigation.navigate('Departments')}
        />
      )}
    </EmptyState>
  );
}

export function ProgrammeView(opening: Opening): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { actor, today } = useViewpoint();
  const { weekend } = useOrganisation();
  const programme = useProgramme(opening);
  const { read, grid, months, checklistId } = programme;

  const open = useCallback(
    (departmentId: Id, { month, audits: [first, second] }: GridCell) => {
      const from = `${month}-01`;
      if (second) {
        navigation.navigate('AuditList', {
          filter: { departmentId, checklistId, from, to: lastOfMonth(from) },
        });
      } else if (first) {
        navigation.navigate('Audit', { id: first.id });
      } else {
        const scheduledDate = from > today ? nearestWorkingDay(from, weekend) : today;
        navigation.navigate('AuditEditor', { departmentId, checklistId, scheduledDate });
      }
    },
    [navigation, checklistId, today, weekend],
  );

  function body(): ReactElement {
    if (read.loading || read.error) return <ReadFallback read={read} />;
    if (grid.rows.length === 0) return <NoDepartments />;
    return <ProgrammeGrid rows={grid.rows} months={months} mayPlan={mayRunAudits(actor)} onOpen={open} />;
  }

  return (
    <>
      <ProgrammeToolbar programme={programme} />
      {read.offline && <Notice icon="offline" message={t('planning.grid.partial')} />}
      {body()}
    </>
  );
}
