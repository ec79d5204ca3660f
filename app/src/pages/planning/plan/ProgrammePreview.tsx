import { auditsOwnDepartment, repeatOf, type ProgrammeDepartment } from '@hqms/domain/planning';
import type { Id } from '@hqms/domain/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Row, Rows, Text, useFormat, type Form, type PillProps } from '../../../components';
import { useDepartments, usePeople } from '../../../services/core';
import { OverlapNotice } from './OverlapNotice';
import type { Adjustment, ProgrammeValues, Rhythm } from './values';
import { VisitDialog } from './VisitDialog';

interface ProgrammePreviewProps {
  form: Form<ProgrammeValues>;
  visits: ProgrammeDepartment[];
  rhythm: Rhythm;
}

export function ProgrammePreview({ form, visits, rhythm }: ProgrammePreviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const departments = useDepartments();
  const people = usePeople();
  const [openId, setOpenId] = useState<Id>();
  const { checklistId, adjustments } = form.values;
  const open = visits.find((visit) => visit.departmentId === openId);
  const isOwn = (visit: ProgrammeDepartment): boolean =>
    auditsOwnDepartment(people.get(visit.leadAuditorId), visit.departmentId);
  const ownCount = visits.filter(isOwn).length;

  const adjust = (id: Id, change: Adjustment): void =>
    form.set({ adjustments: { ...adjustments, [id]: { ...adjustments[id], ...change } } });

  function captionOf({ firstDate, leadAuditorId }: ProgrammeDepartment): string {
    const from = format.fullDay(firstDate);
    const to = format.fullDay(repeatOf(firstDate, (rhythm.count - 1) * rhythm.everyMonths, rhythm.avoid));
    return `${from === to ? from : t('audits.filters.between', { from, to })} · ${people.nameOf(leadAuditorId)}`;
  }

  function statusOf(visit: ProgrammeDepartment, index: number): PillProps | undefined {
    const error = Object.keys(visit)
      .map((name) => form.errorAt(`departments[${index}].${name}`))
      .find(Boolean);
    if (error) return { tone: 'bad', label: error };
    if (isOwn(visit)) return { tone: 'warning', label: t('planning.plan.ownDepartment') };
    return adjustments[visit.departmentId] && { tone: 'accent', label: t('planning.plan.changed') };
  }

  return (
    <Card title={t('planning.plan.preview')}>
      <Text variant="caption">
        {t(visits.length > 0 ? 'planning.plan.previewHint' : 'planning.plan.previewEmpty')}
      </Text>
      {checklistId && <OverlapNotice {...{ checklistId, form, rhythm }} />}
      {ownCount > 0 && <Notice message={t('planning.plan.ownDepartments', { count: ownCount })} />}
      <Rows>
        {visits.map((visit, index) => (
          <Row
            key={visit.departmentId}
            title={departments.nameOf(visit.departmentId)}
            caption={captionOf(visit)}
            status={statusOf(visit, index)}
            onPress={() => setOpenId(visit.departmentId)}
          />
        ))}
      </Rows>
      {open && (
        <VisitDialog
          visit={open}
          rhythm={rhythm}
          onChange={(change) => adjust(open.departmentId, change)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Card>
  );
}
