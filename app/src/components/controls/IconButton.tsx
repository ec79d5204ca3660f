import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, size } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { useButtonLook, type ButtonVariant } from './Button';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  disabled?: boolean;
  /** For a button that shows and hides something. */
  expanded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, variant = 'secondary', disabled, expanded, style } = props;
  const { fill, ink } = useButtonLook(variant);
  return (
    <Pressable
      aria-label={label}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill }, disabled && styles.disabled, style]}
    >
      <Icon name={icon} color={variant === 'quiet' ? colors.muted : ink} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.4 },
});
