import { SEVERITIES, type ComplaintFilter } from '@hqms/domain/complaints';
import { isOverseer } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, DepartmentChip, PickerChip, SearchField, StatusTabs, Toolbar } from '../../../components';
import type { RouteParams } from '../../../navigation';
import { complaintResource } from '../../../services/complaints';
import { useActor, useCount } from '../../../services/core';

export type Choices = NonNullable<RouteParams['Complaints']>;

const VIEWS = ['open', 'resolved', 'closed'] as const;

export function filterOf({ view = 'open', severity, departmentId, assigneeId }: Choices): ComplaintFilter {
  return { ...(view === 'open' ? { open: true } : { status: view }), severity, departmentId, assigneeId };
}

interface ComplaintsToolbarProps {
  choices: Choices;
  q: string;
  onChange: (changes: Choices) => void;
  onSearch: (q: string) => void;
}

export function ComplaintsToolbar({ choices, q, onChange, onSearch }: ComplaintsToolbarProps): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const counts = {
    open: useCount(complaintResource, filterOf({ ...choices, view: 'open' }), { q }),
    resolved: useCount(complaintResource, filterOf({ ...choices, view: 'resolved' }), { q }),
    closed: useCount(complaintResource, filterOf({ ...choices, view: 'closed' }), { q }),
  };
  const views = VIEWS.map((value) => ({
    value,
    label: t(`complaints.views.${value}`),
    count: counts[value],
  }));
  const severities = [
    { value: undefined, label: t('complaints.allSeverities') },
    ...SEVERITIES.map((value) => ({ value, label: t(`complaints.severities.${value}`) })),
  ];

  return (
    <Toolbar
      tabs={
        <StatusTabs options={views} value={choices.view ?? 'open'} onChange={(view) => onChange({ view })} />
      }
      search={<SearchField onSearch={onSearch} />}
    >
      <PickerChip
        label={t('complaints.fields.severity')}
        options={severities}
        value={choices.severity}
        onChange={(severity) => onChange({ severity })}
      />
      {isOverseer(actor) && (
        <>
          <DepartmentChip
            value={choices.departmentId}
            onChange={(departmentId) => onChange({ departmentId })}
          />
          <Chip
            label={t('complaints.mine')}
            role="checkbox"
            selected={choices.assigneeId !== undefined}
            onPress={() => onChange({ assigneeId: choices.assigneeId ? undefined : actor.userId })}
          />
        </>
      )}
    </Toolbar>
  );
}
