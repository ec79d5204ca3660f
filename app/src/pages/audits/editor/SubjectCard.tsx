import type { Audit } from '@hqms/domain/audits';
import type { Id } from '@hqms/domain/records';
import { unlinked, type Checklist, type Standard } from '@hqms/domain/standards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, confirm, FieldRow, PickerField, TextField, type Form } from '../../../components';
import { ChecklistField } from '../ChecklistField';
import { valuesFrom, type AuditValues } from './values';

interface SubjectCardProps {
  form: Form<AuditValues>;
  opened: Audit | undefined;
  standards: readonly Standard[];
  checklists: readonly Checklist[];
  /** The round has started. */
  isFixed: boolean;
}

export function SubjectCard({
  form,
  opened,
  standards,
  checklists,
  isFixed,
}: SubjectCardProps): ReactElement {
  const { t } = useTranslation();
  const { values } = form;
  const checklistId =
    values.checklistId ?? (opened?.standardId === values.standardId ? opened.checklistId : null);

  async function chooseChecklist(id: Id): Promise<void> {
    const checklist = checklists.find((one) => one.id === id);
    if (!checklist) return;
    const losesQuestions = values.checklistId === null && values.questions.length > 0;
    const question = {
      title: t('audits.editor.replaceTitle'),
      message: t('audits.editor.replaceMessage', { checklist: checklist.title }),
      confirmLabel: t('audits.editor.replace'),
    };
    if (losesQuestions && !(await confirm(question))) return;
    const lentTitle = checklists.find((one) => one.id === checklistId)?.title;
    const hasOwnTitle = values.title.trim() !== '' && values.title !== lentTitle;
    form.set({ ...valuesFrom(checklist, standards), ...(hasOwnTitle && { title: values.title }) });
  }

  function chooseStandard(standardId: Id): void {
    if (standardId === values.standardId) return;
    form.set({ standardId, checklistId: null, questions: unlinked(values.questions) });
  }

  return (
    <Card title={t('audits.editor.what')}>
      <FieldRow>
        {checklists.length > 0 && (
          <ChecklistField
            optional
            checklists={checklists}
            value={checklistId}
            error={form.errorAt('checklistId')}
            hint={checklistId || isFixed ? undefined : t('audits.editor.checklistHint')}
            disabled={isFixed}
            onChange={(id) => void chooseChecklist(id)}
            onClear={values.checklistId ? () => form.set({ checklistId: null, questions: [] }) : undefined}
          />
        )}
        <PickerField<Id>
          label={t('audits.editor.standard')}
          options={standards.map(({ id, code, title }) => ({ value: id, label: `${code} · ${title}` }))}
          disabled={isFixed}
          {...form.field('standardId')}
          onChange={chooseStandard}
        />
      </FieldRow>
      <TextField label={t('audits.editor.title')} {...form.field('title')} />
    </Card>
  );
}
