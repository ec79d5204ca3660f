import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors, size, space } from '../../theme';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { CheckMark } from '../controls/CheckMark';
import { fieldBox, type FieldProps } from './FieldFrame';

interface ToggleProps extends Pick<FieldProps, 'label' | 'hint' | 'error' | 'disabled' | 'style'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

function Words({ label, hint, error }: Pick<ToggleProps, 'label' | 'hint' | 'error'>): ReactElement {
  return (
    <View style={styles.words}>
      <Text>{label}</Text>
      {(error ?? hint) !== undefined && (
        <Text variant="caption" tone={error === undefined ? undefined : 'bad'}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

/** With `role="radio"` it is one of several, for options too long for a `ChoiceField`. */
export function CheckboxField(props: ToggleProps & { role?: 'checkbox' | 'radio' }): ReactElement {
  const { value, onChange, disabled, style, role = 'checkbox', ...words } = props;
  return (
    <Pressable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && fieldBox.disabled, style]}
    >
      <CheckMark checked={value} round={role === 'radio'} />
      <Words {...words} />
    </Pressable>
  );
}

export function SwitchField({ value, onChange, disabled, style, ...words }: ToggleProps): ReactElement {
  return (
    // The whole row takes a tap. Screen readers and keyboards use the switch itself.
    <View style={[styles.row, style]}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        role="none"
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.words]}
      >
        <Words {...words} />
      </Pressable>
      <Switch
        aria-label={words.label}
        accessibilityHint={words.hint}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={colors.accent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap, minHeight: size.touch },
  words: { flex: 1, paddingVertical: 2 },
});
