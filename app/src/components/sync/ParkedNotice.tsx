import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabelText, useParked, type QueueEntry } from '../../services/core';
import { Notice } from '../base/Notice';
import { ParkedActions, useParkedReason } from './ParkedActions';

/** The banner counts them all, and leads to the rest. */
const MOST_SHOWN = 3;

interface ParkedNoticeProps {
  id: Id | undefined;
  /** Opens the record's form, for a refused creation or edit. Saving there sends it again. */
  onEdit?: () => void;
}

/** On a record's screen: the changes to it or its parts that the server refused, and what to do about them. */
export function ParkedNotice({ id, onEdit }: ParkedNoticeProps): ReactElement | null {
  const parked = useParked(id);
  return parked.length > 0 ? <Notices id={id} onEdit={onEdit} parked={parked} /> : null;
}

function Notices({ id, onEdit, parked }: ParkedNoticeProps & { parked: QueueEntry[] }): ReactElement {
  const { t } = useTranslation();
  const labelText = useLabelText();
  const reasonOf = useParkedReason();
  return (
    <>
      {parked.slice(0, MOST_SHOWN).map((entry) => {
        const isEditable = entry.target.id === id && (entry.kind === 'create' || entry.kind === 'edit');
        return (
          <Notice
            key={entry.seq}
            tone="bad"
            title={`${t('sync.states.parked')}: ${labelText(entry)}`}
            message={reasonOf(entry)}
          >
            <ParkedActions entry={entry} onEdit={isEditable ? onEdit : undefined} />
          </Notice>
        );
      })}
    </>
  );
}
