import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { colors, radius, size } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { pressBehaviour } from '../base/Pressable';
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
    <PaperIconButton
      {...pressBehaviour({ onPress })}
      icon={() => <Icon name={icon} color={variant === 'quiet' ? colors.muted : ink} />}
      iconColor={ink}
      aria-label={label}
      aria-expanded={expanded}
      disabled={disabled}
      hitSlop={0}
      style={[styles.button, { backgroundColor: fill }, disabled && styles.disabled, style]}
      contentStyle={styles.round}
    />
  );
}

const styles = StyleSheet.create({
  // Unclipped, so that the keyboard's focus ring shows.
  button: {
    width: size.touch,
    height: size.touch,
    margin: 0,
    overflow: 'visible',
    borderRadius: radius.round,
  },
  round: { borderRadius: radius.round },
  disabled: { opacity: 0.4 },
});
