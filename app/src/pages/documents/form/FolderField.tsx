import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Picker, TextField, type FieldBinding } from '../../../components';
import { useFolders } from '../../../services/documents';
import { folderText } from '../useDocumentLook';

/** Typing a new path makes that folder. */
export function FolderField(field: FieldBinding<string>): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const options = useFolders()
    .map(({ folder }) => ({ value: folder, label: folderText(folder) }))
    .sort((a, b) => a.label.localeCompare(b.label));
  const label = t('documents.form.chooseFolder');
  return (
    <>
      <TextField
        {...field}
        label={t('documents.fields.folder')}
        hint={t('documents.form.folderHint')}
        trailing={
          options.length > 0 && (
            <IconButton icon="folder" label={label} variant="quiet" onPress={() => setPicking(true)} />
          )
        }
      />
      {isPicking && (
        <Picker
          title={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
