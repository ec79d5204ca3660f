import { useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, space, typography } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { fieldBox, FieldFrame, type FieldProps } from './FieldFrame';

type InputProps = Pick<
  TextInputProps,
  | 'placeholder'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'inputMode'
  | 'enterKeyHint'
  | 'secureTextEntry'
  | 'multiline'
  | 'maxLength'
>;

export interface TextFieldProps extends FieldProps, InputProps {
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  /** The Enter key, in a field of one line. */
  onSubmit?: () => void;
  /** How tall a multiline field starts. */
  lines?: number;
  trailing?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

const PADDING = 12;
const MOST_LINES = 12;
const { fontSize, lineHeight } = typography.body;

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    hideLabel,
    optional,
    hint,
    error,
    disabled,
    style,
    onChange,
    onBlur,
    onSubmit,
    lines = 3,
    trailing,
    ...input
  } = props;
  const [isFocused, setFocused] = useState(false);
  const [textHeight, setTextHeight] = useState(0);
  const heightOf = (count: number): number => count * lineHeight + 2 * PADDING;
  // A device's field grows with its text. A browser's has to be told to.
  const grows = input.multiline && Platform.OS === 'web';
  const minHeight = Math.min(Math.max(heightOf(lines), input.value ? textHeight : 0), heightOf(MOST_LINES));

  const width = useRef(0);
  function measureAgain({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (width.current !== 0 && width.current !== layout.width) setTextHeight(0);
    width.current = layout.width;
  }

  return (
    <FieldFrame {...{ label, hideLabel, optional, hint, error, style }}>
      <View
        onLayout={grows ? measureAgain : undefined}
        style={[
          fieldBox.box,
          isFocused && fieldBox.focused,
          error !== undefined && fieldBox.wrong,
          disabled && fieldBox.disabled,
        ]}
      >
        <TextInput
          {...input}
          dense
          // A browser's field starts two lines tall. On a device this would be its greatest height.
          numberOfLines={grows ? 1 : undefined}
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          aria-disabled={disabled}
          editable={!disabled}
          onChangeText={onChange}
          onSubmitEditing={input.multiline ? undefined : onSubmit}
          onContentSizeChange={
            grows ? ({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height) : undefined
          }
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          placeholderTextColor={colors.muted}
          underlineStyle={styles.underline}
          style={styles.input}
          contentStyle={[styles.text, input.multiline ? [styles.paragraph, { minHeight }] : styles.line]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isShown}
      trailing={
        <IconButton
          icon={isShown ? 'eyeOff' : 'eye'}
          label={t(isShown ? 'common.form.hidePassword' : 'common.form.showPassword')}
          variant="quiet"
          onPress={() => setShown(!isShown)}
        />
      }
    />
  );
}

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null;
  onChange: (value: number | null) => void;
}

/** A whole number. Anything else that is typed stays in view and fails the form's check. */
export function NumberField({ value, onChange, ...props }: NumberFieldProps): ReactElement {
  const [typed, setTyped] = useState('');
  const read = (text: string): number | null => (text.trim() === '' ? null : Number(text));
  function change(text: string): void {
    setTyped(text);
    onChange(read(text));
  }
  const shown = Object.is(read(typed), value) ? typed : String(value ?? '');
  return <TextField inputMode="numeric" maxLength={9} {...props} value={shown} onChange={change} />;
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, fontSize, backgroundColor: 'transparent' },
  underline: { display: 'none' },
  text: { paddingLeft: space.gap, paddingRight: space.gap },
  line: { minHeight: 45 },
  paragraph: { lineHeight, paddingTop: PADDING, paddingBottom: PADDING, textAlignVertical: 'top' },
});
