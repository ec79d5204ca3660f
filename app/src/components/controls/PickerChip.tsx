import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../base/Icon';
import { Picker } from '../dialogs/Picker';
import { Chip } from './Chip';
import type { Option } from './option';

interface OpenerChipProps {
  /** What is being chosen, such as "Department". */
  label: string;
  /** The choice in words. */
  text: string | undefined;
  onOpen: () => void;
}

/** A filter that shows its choice and opens a dialog. */
export function OpenerChip({ label, text, onOpen }: OpenerChipProps): ReactElement {
  return (
    <Chip
      label={text ?? label}
      aria-label={text === undefined ? label : `${label}: ${text}`}
      onPress={onOpen}
      style={styles.chip}
    >
      <Icon name="down" size={14} tone="neutral" filled />
    </Chip>
  );
}

interface PickerChipProps<Value> extends Pick<OpenerChipProps, 'label'> {
  /** For a filter that can be off, make the first option `{ value: undefined, label: 'All …' }`. */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PickerChip<Value>({ label, options, value, onChange }: PickerChipProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;
  return (
    <>
      <OpenerChip label={label} text={text} onOpen={() => setOpen(true)} />
      {isOpen && <Picker title={label} {...{ options, value, onChange }} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: 280 } });
