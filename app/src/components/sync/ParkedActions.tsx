import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../../locales';
import { dependantsOf, useLabelText, useWorkspace, type QueueEntry } from '../../services/core';
import { Button } from '../controls/Button';
import { confirm } from '../dialogs/confirm';
import { useAttempt } from '../dialogs/useAttempt';

/** Why the server did not take a change. */
export function useParkedReason(): (entry: QueueEntry) => string {
  const { t } = useTranslation();
  const problemText = useProblemText();
  return ({ error, kind }) => {
    if (!error) return '';
    if (kind === 'upload' && error.code === 'serverFault') return t('sync.pending.uploadFailed');
    const problems = Object.values(error.problems ?? {});
    return [...new Set((problems.length > 0 ? problems : [error]).map(problemText))].join(' ');
  };
}

interface ParkedActionsProps {
  /** Parked, or held behind one that is. */
  entry: QueueEntry;
  onEdit?: () => void;
}

export function ParkedActions({ entry, onEdit }: ParkedActionsProps): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const attempt = useAttempt();
  const change = useLabelText()(entry);
  const isParked = entry.state === 'parked';
  // The reason beside the button gives the new wording, so the auditor can vouch for their answer to it.
  const reworded =
    entry.error?.code === 'wordingChanged' ? { seenQuestion: entry.error.params?.question } : undefined;
  const retry = t(reworded ? 'sync.pending.stillHolds' : 'common.retry');

  async function discard(): Promise<void> {
    const count = dependantsOf(workspace, entry);
    const others = count > 0 ? ` ${t('sync.pending.discardOthers', { count })}` : '';
    const agreed = await confirm({
      title: t('sync.pending.discardTitle'),
      message: `${change}\n\n${t('sync.pending.discardMessage')}${others}`,
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (agreed) await workspace.decide(entry, 'discard');
  }

  return (
    <>
      {isParked && (
        <Button
          label={retry}
          aria-label={`${retry}: ${change}`}
          icon="refresh"
          compact
          onPress={() => attempt(() => workspace.decide(entry, 'retry', reworded))}
        />
      )}
      {isParked && onEdit && (
        <Button
          label={t('common.edit')}
          aria-label={t('sync.pending.editOne', { change })}
          icon="edit"
          variant="secondary"
          compact
          onPress={onEdit}
        />
      )}
      <Button
        label={t('common.discard')}
        aria-label={t('sync.pending.discardOne', { change })}
        icon="trash"
        variant="danger"
        compact
        onPress={() => attempt(discard)}
      />
    </>
  );
}
