import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import type { Option } from '../controls/option';
import { OptionList } from './OptionList';
import { Sheet } from './Sheet';

interface PickerProps<Value, Chosen> {
  title: string;
  options: readonly Option<Value>[];
  value: Chosen;
  onClose: () => void;
}

/** Chooses one option and closes. A long list can be searched. */
export function Picker<Value>(
  props: PickerProps<Value, Value | null | undefined> & { onChange: (value: Value) => void },
): ReactElement {
  const { title, options, value, onChange, onClose } = props;
  function choose(chosen: Value): void {
    onClose();
    onChange(chosen);
  }
  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <OptionList
        label={title}
        role="radio"
        options={options}
        isChosen={(each) => each === value}
        onPress={choose}
      />
    </Sheet>
  );
}

/** Each tap applies at once. The choice is kept in the order of the options. */
export function MultiPicker<Value>(
  props: PickerProps<Value, readonly Value[]> & { onChange: (value: Value[]) => void },
): ReactElement {
  const { title, options, value, onChange, onClose } = props;
  const { t } = useTranslation();
  const chosen = new Set(value);
  const all = options.map((option) => option.value);
  const hasAll = all.every((each) => chosen.has(each));
  const toggle = (tapped: Value): void =>
    onChange(all.filter((each) => chosen.has(each) !== (each === tapped)));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      scroll={false}
      actions={
        <>
          <Button
            label={t(hasAll ? 'common.clear' : 'common.form.chooseAll')}
            variant="secondary"
            onPress={() => onChange(hasAll ? [] : all)}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <OptionList
        label={title}
        role="checkbox"
        options={options}
        isChosen={(each) => chosen.has(each)}
        onPress={toggle}
      />
      <Text variant="caption" aria-live="polite">
        {t('common.form.chosen', { count: chosen.size })}
      </Text>
    </Sheet>
  );
}
