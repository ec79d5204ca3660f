import { isQualityRole, oversees } from '@hqms/domain/records';
import { mayMonitorLearner, mayMonitorTraining } from '@hqms/domain/training';
import type { AssignmentFilter, TrainingProgram } from '@hqms/domain/training';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DepartmentChip, PickerChip, StatusTabs, Toolbar } from '../../../components';
import type { RouteParams } from '../../../navigation';
import { useActor, useCount, usePeople } from '../../../services/core';
import { assignmentResource } from '../../../services/training';

export type Choices = NonNullable<RouteParams['Training']>;
type View = NonNullable<Choices['view']>;

const VIEWS: readonly View[] = ['open', 'overdue', 'passed', 'expired'];

const FILTERS: Record<View, AssignmentFilter> = {
  open: { open: true },
  overdue: { overdue: true },
  passed: { status: 'passed' },
  expired: { status: 'expired' },
};

export const viewOf = ({ view }: Choices): View => VIEWS.find((known) => known === view) ?? 'open';

export function filterOf(choices: Choices, view = viewOf(choices)): AssignmentFilter {
  const { programId, departmentId, userId } = choices;
  return { ...FILTERS[view], programId, departmentId, userId };
}

interface AssignmentsToolbarProps {
  choices: Choices;
  programs: readonly TrainingProgram[];
  onChange: (changes: Choices) => void;
}

export function AssignmentsToolbar(props: AssignmentsToolbarProps): ReactElement {
  const { choices, onChange } = props;
  const { t } = useTranslation();
  const counts: Partial<Record<View, number>> = {
    open: useCount(assignmentResource, filterOf(choices, 'open')),
    overdue: useCount(assignmentResource, filterOf(choices, 'overdue')),
    passed: useCount(assignmentResource, filterOf(choices, 'passed')),
  };
  const views = VIEWS.map((value) => ({ value, label: t(`training.views.${value}`), count: counts[value] }));
  return (
    <Toolbar
      tabs={<StatusTabs options={views} value={viewOf(choices)} onChange={(view) => onChange({ view })} />}
    >
      {mayMonitorTraining(useActor()) && <Filters {...props} />}
    </Toolbar>
  );
}

function Filters({ choices, programs, onChange }: AssignmentsToolbarProps): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const others = usePeople().all.filter(
    ({ id, departmentIds }) => id !== actor.userId && mayMonitorLearner(actor, departmentIds),
  );
  return (
    <>
      <PickerChip
        label={t('training.fields.program')}
        options={[
          { value: undefined, label: t('training.filters.allPrograms') },
          ...programs.map(({ id, title }) => ({ value: id, label: title })),
        ]}
        value={choices.programId}
        onChange={(programId) => onChange({ programId })}
      />
      {(isQualityRole(actor) || actor.departmentIds.length > 1) && (
        <DepartmentChip
          only={({ id }) => oversees(actor, id)}
          value={choices.departmentId}
          onChange={(departmentId) => onChange({ departmentId })}
        />
      )}
      <PickerChip
        label={t('training.fields.person')}
        options={[
          { value: undefined, label: t('training.filters.everyone') },
          { value: actor.userId, label: t('training.filters.mine') },
          ...others.map(({ id, displayName }) => ({ value: id, label: displayName })),
        ]}
        value={choices.userId}
        onChange={(userId) => onChange({ userId })}
      />
    </>
  );
}
