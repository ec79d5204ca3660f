import { useContext, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, radius, size, space, tones } from '../../theme';
import { OnCardContext } from '../base/Card';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { InDockContext, StretchContext } from '../layout/buttonContexts';

const BUTTON_LOOKS = {
  primary: { fill: colors.primary, ink: colors.onPrimary },
  accent: { fill: colors.accent, ink: colors.text },
  secondary: { fill: colors.field, ink: colors.text },
  danger: { fill: tones.bad.wash, ink: tones.bad.text },
  quiet: { fill: 'transparent', ink: colors.accentText },
} as const;
export type ButtonVariant = keyof typeof BUTTON_LOOKS;

export function useButtonLook(variant: ButtonVariant): { fill: string; ink: string } {
  const onCard = useContext(OnCardContext);
  return variant === 'secondary' && !onCard ? { fill: colors.card, ink: colors.text } : BUTTON_LOOKS[variant];
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Disables the button and says why under it. */
  disabledReason?: string | null;
  /** For when the screen shows the reason elsewhere, such as in `dockNote`. */
  hideReason?: boolean;
  busy?: boolean;
  compact?: boolean;
  /** A fuller name, where several buttons share a label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** Built from Paper's parts. Its own Button cuts a label off at one line, which large text and Spanish overrun. */
export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    disabledReason,
    hideReason,
    busy,
    compact,
    style,
  } = props;
  const { fill, ink } = useButtonLook(variant);
  const dock = useContext(InDockContext);
  const showsReason = Boolean(disabledReason) && !hideReason;
  const isStretched = useContext(StretchContext);
  const placing = [isStretched && styles.stretched, style];

  const button = (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      accessibilityHint={disabledReason ?? undefined}
      disabled={Boolean(disabledReason) || busy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill },
        isStretched && styles.tight,
        compact && styles.compact,
        dock && styles.docked,
        Boolean(disabledReason) && styles.disabled,
        !showsReason && placing,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
  if (!showsReason) return button;
  return (
    <View style={[styles.explained, placing]}>
      {button}
      <Text variant="caption" centred>
        {disabledReason}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.control,
    paddingHorizontal: 18,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.gap, borderRadius: radius.field },
  docked: { minWidth: 112, borderRadius: radius.round },
  tight: { paddingHorizontal: space.gap },
  stretched: { flexGrow: 1 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  explained: { flexShrink: 1, maxWidth: '100%', gap: space.xs },
});
