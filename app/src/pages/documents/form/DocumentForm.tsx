import { addMonths } from '@hqms/domain/calendar';
import {
  amongFolders,
  isWithdrawn,
  mayMaintainDocument,
  newDocumentSchema,
  type LibraryDocument,
} from '@hqms/domain/documents';
import { field } from '@hqms/domain/validation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DayField,
  DepartmentField,
  FieldRow,
  FormScreen,
  TextField,
  toast,
  useForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor, useRecordSync, useToday } from '../../../services/core';
import { useDocumentWrites, useFolders } from '../../../services/documents';
import { FolderField } from './FolderField';

const MONTHS_TO_REVIEW = 12;

const managerSchema = newDocumentSchema.shape({ departmentId: field.id().defined() });

interface DocumentFormProps {
  document?: LibraryDocument;
  /** Where a new one starts. */
  folder?: string;
}

export function DocumentForm({ document, folder = '' }: DocumentFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useDocumentWrites();
  const actor = useActor();
  const today = useToday();
  const [opened] = useState(document);
  const needsDepartment = !mayMaintainDocument(actor, { departmentId: null });
  const ownDepartmentId = (needsDepartment && actor.departmentIds[0]) || null;

  // Without the folder that this document has to itself, whose spelling can then be corrected.
  const folders = useFolders().filter(({ folder: path, count }) => path !== opened?.folder || count > 1);

  const form = useForm({
    schema: needsDepartment ? managerSchema : newDocumentSchema,
    initialValues: {
      title: opened?.title ?? '',
      folder: opened?.folder ?? folder,
      departmentId: opened ? opened.departmentId : ownDepartmentId,
      reviewDate: opened?.reviewDate ?? addMonths(today, MONTHS_TO_REVIEW),
    },
    problems: useRecordSync(opened?.id).parked.find(({ target }) => target.id === opened?.id)?.error
      ?.problems,
    async onSubmit(values) {
      const input = { ...values, folder: amongFolders(values.folder, folders) };
      if (opened) {
        await writes.edit(opened, input);
        navigation.goBack();
      } else {
        navigation.replace('Document', { id: (await writes.create(input, t('documents.firstVersion'))).id });
      }
      toast(t('common.saved'));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(opened ? 'documents.edit' : 'documents.new')}
      dockNote={opened ? undefined : t('documents.form.pagesNext')}
      disabledReason={document && isWithdrawn(document) ? t('errors.documentWithdrawn') : null}
    >
      <Card>
        <TextField label={t('documents.fields.title')} {...form.field('title')} />
        <FolderField {...form.field('folder')} />
        <FieldRow>
          <DepartmentField
            hint={t('documents.form.departmentHint')}
            optional={!needsDepartment}
            placeholder={needsDepartment ? undefined : t('documents.wholeOrganisation')}
            only={({ id }) => mayMaintainDocument(actor, { departmentId: id })}
            onClear={needsDepartment ? undefined : () => form.set({ departmentId: null })}
            {...form.field('departmentId')}
          />
          <DayField
            label={t('documents.fields.reviewDate')}
            hint={t('documents.form.reviewHint')}
            {...form.field('reviewDate')}
          />
        </FieldRow>
      </Card>
    </FormScreen>
  );
}
