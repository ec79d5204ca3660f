import { submitVersion, type DocumentVersion } from '@hqms/domain/documents';
import { refusalOf } from '@hqms/domain/errors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, confirm, ReasonDialog, Text, useAttempt } from '../../../components';
import { useProblemText } from '../../../locales';
import { useOccasion } from '../../../services/core';
import { useDocumentWrites } from '../../../services/documents';
import { NoteDialog } from './NoteDialog';

/** A dialog keeps the version as it was on opening, so that a colleague's change meanwhile is a conflict. */
type Asking = { for: 'note' | 'reject'; seen: DocumentVersion };

/** For a version that is a draft or in review. */
export function VersionVerbs({ version }: { version: DocumentVersion }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const writes = useDocumentWrites();
  const attempt = useAttempt();
  const occasion = useOccasion();
  const [asking, setAsking] = useState<Asking>();
  const ask = (what: Asking['for']) => () => setAsking({ for: what, seen: version });
  const onClose = (): void => setAsking(undefined);
  const { number } = version;
  const isDraft = version.status === 'draft';
  const refusal = isDraft && refusalOf(() => submitVersion(version, undefined, occasion()));
  const whyNot = refusal ? problemText(refusal) : null;

  async function approve(): Promise<void> {
    const question = {
      title: t('documents.approveTitle', { number }),
      message: t('documents.approveMessage'),
    };
    if (await confirm({ ...question, confirmLabel: t('documents.verbs.approve') })) {
      attempt(() => writes.approve(version));
    }
  }

  return (
    <>
      {isDraft ? (
        <ButtonRow>
          <Button
            label={t('documents.verbs.editNote')}
            icon="edit"
            variant="secondary"
            onPress={ask('note')}
          />
          <Button
            label={t('documents.verbs.submit')}
            icon="send"
            disabledReason={whyNot}
            hideReason
            onPress={() => attempt(() => writes.submit(version))}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            label={t('documents.verbs.reject')}
            icon="undo"
            variant="secondary"
            onPress={ask('reject')}
          />
          <Button label={t('documents.verbs.approve')} icon="tick" onPress={() => void approve()} />
        </ButtonRow>
      )}
      <Text variant="caption">{whyNot ?? t(isDraft ? 'documents.draftHint' : 'documents.reviewHint')}</Text>
      {asking?.for === 'note' && (
        <NoteDialog
          title={t('documents.version', { number })}
          initial={asking.seen.changeNote}
          onSubmit={(changeNote) => writes.editVersion(asking.seen, { changeNote })}
          onClose={onClose}
        />
      )}
      {asking?.for === 'reject' && (
        <ReasonDialog
          title={t('documents.rejectTitle', { number })}
          message={t('documents.rejectMessage')}
          submitLabel={t('documents.verbs.reject')}
          onSubmit={(reason) => writes.reject(asking.seen, reason)}
          onClose={onClose}
        />
      )}
    </>
  );
}
