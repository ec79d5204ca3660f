import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormDialog, NumberField, type FieldBinding, type FormState } from '../../../components';
import type { EditedItem } from './useListEditing';

interface ItemDialogProps {
  title: string;
  form: FormState;
  position: FieldBinding<number | null>;
  edited: Omit<EditedItem<unknown>, 'onSave'>;
  /** False when one more would pass the limit. */
  hasRoom: boolean;
  children: ReactNode;
}

const WIDTH = 560;

/** What the dialogs for a clause and for a question share: its place, removing it, and adding the next. */
export function ItemDialog({
  title,
  form,
  position,
  edited,
  hasRoom,
  children,
}: ItemDialogProps): ReactElement {
  const { t } = useTranslation();
  const { item, total, onRemove, onAnother, onClose } = edited;
  return (
    <FormDialog
      title={title}
      form={form}
      width={WIDTH}
      submitLabel={t(item ? 'common.done' : 'common.add')}
      onClose={onClose}
    >
      {children}
      {total > 1 && (
        <NumberField
          label={t('standards.edit.position')}
          hint={t('standards.edit.positionHint', { total })}
          {...position}
        />
      )}
      {item ? (
        <Button label={t('common.remove')} variant="danger" icon="trash" onPress={onRemove} />
      ) : (
        hasRoom && (
          <Button
            label={t('standards.edit.addAnother')}
            variant="secondary"
            icon="add"
            onPress={() => void form.submit().then((isSaved) => isSaved && onAnother())}
          />
        )
      )}
    </FormDialog>
  );
}
