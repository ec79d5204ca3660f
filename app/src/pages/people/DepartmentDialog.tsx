import { newDepartmentSchema, type Department } from '@hqms/domain/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog, SwitchField, TextField, useForm } from '../../components';
import { useRecordSync } from '../../services/core';
import { usePeopleWrites } from '../../services/people';

interface DepartmentDialogProps {
  /** Left out for a new one. */
  opened?: Department;
  onClose: () => void;
}

export function DepartmentDialog({ opened, onClose }: DepartmentDialogProps): ReactElement {
  const { t } = useTranslation();
  const writes = usePeopleWrites();
  const form = useForm({
    schema: newDepartmentSchema,
    initialValues: { name: opened?.name ?? '', active: opened?.active ?? true },
    problems: useRecordSync(opened?.id).parked[0]?.error?.problems,
    toInput: ({ name }) => ({ name: name.trim() }),
    onSubmit: (input, { active }) =>
      opened ? writes.editDepartment(opened, { ...input, active }) : writes.addDepartment(input),
  });
  return (
    <FormDialog
      form={form}
      title={t(opened ? 'people.departments.edit' : 'people.departments.add')}
      onClose={onClose}
    >
      <TextField
        label={t('people.departments.name')}
        autoFocus={!opened}
        onSubmit={() => void form.submit().then((isSaved) => isSaved && onClose())}
        {...form.field('name')}
      />
      {opened && (
        <SwitchField
          label={t('people.departments.isActive')}
          hint={t('people.departments.activeHint')}
          {...form.field('active')}
        />
      )}
    </FormDialog>
  );
}
