import type { AuditItem } from '@hqms/domain/audits';
import { LIMITS } from '@hqms/domain/records';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextInput, ViewStyle } from 'react-native';
import { TextField } from '../../../components';
import { useItemNote } from '../../../services/audits';
import { useRound, useView } from '../state/context';

interface NoteFieldProps {
  item: AuditItem;
  style?: StyleProp<ViewStyle>;
}

/** Every keystroke is kept on the device, and the note is queued when the field is left. */
export function NoteField({ item, style }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const { controller } = useRound();
  const note = useItemNote(item);
  const isWanted = useView((view) => view.typingIn === item.id);
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (!isWanted) return;
    input.current?.focus();
    controller.view.set({ typingIn: null });
  }, [isWanted, controller]);

  return (
    <TextField
      ref={input}
      label={t('round.item.note')}
      hideLabel
      placeholder={t('round.item.notePlaceholder')}
      multiline
      lines={1}
      maxLength={LIMITS.text}
      value={note.text}
      onChange={note.change}
      onBlur={() => void note.save().catch(controller.report)}
      style={style}
    />
  );
}
