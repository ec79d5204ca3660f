import { refusalOf } from '@hqms/domain/errors';
import { useState, type ReactElement } from 'react';
import { Notice } from '../../components/base/Notice';
import { Stack } from '../../components/base/Stack';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/controls/Button';
import { Dialog } from '../../components/dialogs/Dialog';
import { useProblemText } from '../../locales';
import {
  theirsIn,
  useConflict,
  useDerived,
  useErrorText,
  useLabelText,
  usePeople,
  type QueueEntry,
} from '../../services/core';
import { space } from '../../theme';
import { AREAS } from './areas';
import { ComparedField } from './ComparedField';
import { useSpeaker } from './useSpeaker';
import { comparisonsOf, isDisputed } from './wording';

/** Opens over any screen when the queue stops at a record that someone else changed first. */
export function ConflictDialog(): ReactElement | null {
  const { entry, isPostponed, setPostponed } = useConflict();
  if (!entry || isPostponed) return null;
  return <Choice key={entry.id} entry={entry} onLater={() => setPostponed(true)} />;
}

function useAuthorship(entry: QueueEntry): string {
  const { t, format, workspace } = useSpeaker();
  const people = usePeople();
  const theirs = theirsIn(entry);
  const when = theirs ? format.instant(theirs.changedAt) : '';
  if (!theirs?.changedById) return t('sync.conflict.changedByServer', { when });
  if (theirs.changedById === workspace.userId) return t('sync.conflict.changedByYou', { when });
  return t('sync.conflict.changedBy', {
    name: people.nameOf(theirs.changedById) || t('sync.conflict.colleague'),
    when,
  });
}

interface ChoiceProps {
  entry: QueueEntry;
  onLater: () => void;
}

function Choice({ entry, onLater }: ChoiceProps): ReactElement {
  const speaker = useSpeaker();
  const { t, workspace } = speaker;
  const problemText = useProblemText();
  const errorText = useErrorText();
  const label = useLabelText()(entry);
  const authorship = useAuthorship(entry);
  const [failure, setFailure] = useState<string | null>(null);
  const { entity } = entry.target;
  // That an item's audit is frozen may become known only after the dialog has opened.
  const frozen = useDerived([entity, 'audit'], () =>
    refusalOf(() => AREAS[entity]?.requireOpen?.(entry, workspace)),
  );

  const choose = (choice: 'keepMine' | 'takeTheirs') => (): void =>
    void workspace.decide(entry, choice).catch((error: unknown) => setFailure(errorText(error)));

  function advice(): string | null {
    if (!entry.keepMine) return t('sync.conflict.mustLookAgain');
    if (frozen) return t('sync.conflict.frozen', { reason: problemText(frozen) });
    if (entry.survivesTakeTheirs) return t('sync.conflict.planChanged');
    return entry.kind === 'edit' && !isDisputed(entry) ? t('sync.conflict.otherFields') : null;
  }
  const message = advice();

  return (
    <Dialog
      title={t('sync.conflict.title')}
      onClose={onLater}
      actions={
        entry.keepMine ? (
          <>
            <Button
              label={t('sync.conflict.takeTheirs')}
              variant="secondary"
              onPress={choose('takeTheirs')}
            />
            {/* The server refuses a frozen record's change, which parks it with its text. */}
            <Button
              label={t(frozen ? 'sync.conflict.keepText' : 'sync.conflict.keepMine')}
              onPress={choose('keepMine')}
            />
          </>
        ) : (
          <Button label={t('sync.conflict.lookAgain')} onPress={choose('takeTheirs')} />
        )
      }
    >
      <Stack gap={space.xs}>
        <Text variant="strong">{label}</Text>
        <Text tone="neutral">{authorship}</Text>
      </Stack>
      {comparisonsOf(speaker, entry).map((comparison) => (
        <ComparedField key={comparison.field} comparison={comparison} />
      ))}
      {message !== null && <Notice message={message} />}
      {failure !== null && <Notice tone="bad" message={failure} />}
    </Dialog>
  );
}
