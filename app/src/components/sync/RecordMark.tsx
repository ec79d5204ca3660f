import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordMark } from '../../services/core';
import { Pill } from '../base/Pill';

interface RecordMarkProps {
  id: Id | undefined;
}

/** Marks a record while a change to it, or to one of its parts, cannot be sent. */
export function RecordMark({ id }: RecordMarkProps): ReactElement | null {
  const { t } = useTranslation();
  const mark = useRecordMark(id);
  if (!mark) return null;
  const isParked = mark === 'parked';
  return (
    <Pill
      label={t(`sync.states.${mark}`)}
      tone={isParked ? 'bad' : 'neutral'}
      icon={isParked ? 'warning' : 'sync'}
    />
  );
}
