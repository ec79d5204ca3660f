import { useState, type ReactElement } from 'react';
import type { Option } from '../controls/option';
import { MultiPicker, Picker } from '../dialogs/Picker';
import type { FieldProps } from './FieldFrame';
import { OpenerField } from './OpenerField';

export interface PickerFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Lets the choice be taken away. */
  onClear?: () => void;
  placeholder?: string;
}

export function PickerField<Value>({
  options,
  value,
  onChange,
  ...field
}: PickerFieldProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;
  return (
    <OpenerField {...field} icon="down" text={text} onOpen={() => setOpen(true)}>
      {isOpen && (
        <Picker title={field.label} {...{ options, value, onChange }} onClose={() => setOpen(false)} />
      )}
    </OpenerField>
  );
}

export interface MultiPickerFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  placeholder?: string;
}

export function MultiPickerField<Value>({
  options,
  value,
  onChange,
  ...field
}: MultiPickerFieldProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = new Set(value);
  const text = options.flatMap((option) => (chosen.has(option.value) ? option.label : [])).join(', ');
  return (
    <OpenerField {...field} icon="down" text={text} onOpen={() => setOpen(true)}>
      {isOpen && (
        <MultiPicker title={field.label} {...{ options, value, onChange }} onClose={() => setOpen(false)} />
      )}
    </OpenerField>
  );
}
