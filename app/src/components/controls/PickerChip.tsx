import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../base/Icon';
import { Picker } from '../dialogs/Picker';
import { Chip } from './Chip';
import type { Option } from './option';

interface PickerChipProps<Value> {
  /** What is being chosen, such as "Department". */
  label: string;
  /** For a filter that can be off, make the first option `{ value: undefined, label: 'All …' }`. */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A filter that shows its choice and opens a picker. */
export function PickerChip<Value>({ label, options, value, onChange }: PickerChipProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={chosen ?? label}
        aria-label={chosen === undefined ? label : `${label}: ${chosen}`}
        onPress={() => setOpen(true)}
        style={styles.chip}
      >
        <Icon name="down" size={14} tone="neutral" filled />
      </Chip>
      {isOpen && (
        <Picker
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: 280 } });
