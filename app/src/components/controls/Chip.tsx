import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { OnCardContext } from '../base/Card';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given, the chip is a filter that is on or off. Left out, it is a small button. */
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  icon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
  /** After the label. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Built from Paper's parts. Its own Chip cannot tell a browser that it is checked. */
export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, selected, icon, disabled, children, style } = props;
  const role = props.role ?? (selected === undefined ? 'button' : 'checkbox');
  const onCard = useContext(OnCardContext);
  const tone = selected ? 'accent' : 'neutral';
  return (
    <Touchable
      role={role}
      aria-label={props['aria-label']}
      aria-checked={role === 'checkbox' || role === 'radio' ? selected : undefined}
      aria-selected={role === 'tab' ? selected : undefined}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.chip,
        onCard && styles.onCard,
        selected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.gap,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
  onCard: { backgroundColor: colors.field },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
