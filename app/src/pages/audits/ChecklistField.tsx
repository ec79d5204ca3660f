import type { Id } from '@hqms/domain/records';
import type { Checklist } from '@hqms/domain/standards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, type PickerFieldProps } from '../../components';

interface ChecklistFieldProps extends Omit<PickerFieldProps<Id>, 'label' | 'options'> {
  checklists: readonly Checklist[];
}

/** An archived checklist is listed only while it is the one chosen. */
export function ChecklistField({ checklists, ...field }: ChecklistFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = checklists
    .filter(({ id, archived }) => !archived || id === field.value)
    .map(({ id, title, questions }) => ({
      value: id,
      label: title,
      caption: t('audits.card.questions', { count: questions.length }),
    }));
  return <PickerField label={t('audits.editor.checklist')} options={options} {...field} />;
}
