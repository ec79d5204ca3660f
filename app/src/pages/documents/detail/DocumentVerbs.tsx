import { isWithdrawn, type LibraryDocument } from '@hqms/domain/documents';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, HistoryButton, Notice, ReasonDialog } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useDocumentWrites } from '../../../services/documents';
import { NoteDialog } from '../versions/NoteDialog';

/** A dialog keeps the document as it was on opening, so that a colleague's change meanwhile is a conflict. */
type Asking = { for: 'draft' | 'withdraw'; seen: LibraryDocument };

export function DocumentVerbs({ document }: { document: LibraryDocument }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useDocumentWrites();
  const [asking, setAsking] = useState<Asking>();
  const ask = (what: Asking['for']) => () => setAsking({ for: what, seen: document });
  const onClose = (): void => setAsking(undefined);
  const { id } = document;
  const isInUse = !isWithdrawn(document);

  return (
    <>
      {!isInUse && <Notice tone="neutral" icon="archive" message={t('documents.withdrawnHint')} />}
      <ButtonRow>
        {isInUse && (
          <Button
            label={t('common.edit')}
            icon="edit"
            variant="secondary"
            onPress={() => navigation.navigate('DocumentEditor', { id })}
          />
        )}
        <HistoryButton rootId={id} compact={false} />
        {isInUse && (
          <Button
            label={t('documents.verbs.withdraw')}
            icon="archive"
            variant="secondary"
            onPress={ask('withdraw')}
          />
        )}
        {isInUse && document.nextStatus === null && (
          <Button label={t('documents.verbs.draft')} icon="add" onPress={ask('draft')} />
        )}
      </ButtonRow>
      {asking?.for === 'draft' && (
        <NoteDialog
          title={t('documents.verbs.draft')}
          message={t('documents.draftMessage')}
          submitLabel={t('common.continue')}
          onSubmit={(changeNote) => writes.draft(id, changeNote)}
          onClose={onClose}
        />
      )}
      {asking?.for === 'withdraw' && (
        <ReasonDialog
          title={t('documents.withdrawTitle')}
          message={t('documents.withdrawMessage')}
          submitLabel={t('documents.verbs.withdraw')}
          destructive
          onSubmit={(reason) => writes.withdraw(asking.seen, reason)}
          onClose={onClose}
        />
      )}
    </>
  );
}
