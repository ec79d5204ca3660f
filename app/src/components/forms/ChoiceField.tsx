import type { ReactElement } from 'react';
import { Inline } from '../base/Stack';
import { Chip } from '../controls/Chip';
import type { Option } from '../controls/option';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One of a few options, all in view. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <FieldFrame {...field}>
      <Inline wrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            disabled={field.disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}
