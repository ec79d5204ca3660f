import type { ReactElement, ReactNode, Ref } from 'react';
import {
  AccessibilityInfo,
  Platform,
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { tick } from '../../device/haptics';

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

// One subscription for the app, where a hook would make one for every control.
let isMotionReduced = false;
const noteMotion = (reduced: boolean): void => {
  isMotionReduced = reduced;
};
void AccessibilityInfo.isReduceMotionEnabled().then(noteMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', noteMotion);

/** react-native-web answers the space bar only on a button, but radios, checkboxes and tabs should too. */
const pressedBySpace = (onPress?: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  },
});

/** As on a device, a press shows at once and stays for a moment. Its result then needs no frame before its own. */
const LINGERING: object = { delayPressIn: 0, delayPressOut: 100 };

/** What all controls share: a role, the keyboard, and a light tick. */
export function pressBehaviour({
  onPress,
  role = 'button',
  disabled,
}: PressableProps): Pick<PressableProps, 'role' | 'onPress'> {
  return {
    ...(Platform.OS === 'web' && role !== 'button' && !disabled && pressedBySpace(onPress)),
    ...(Platform.OS === 'web' && LINGERING),
    role,
    onPress() {
      tick();
      onPress?.();
    },
  };
}

export const pressedStyle = (): ViewStyle => (isMotionReduced ? styles.dimmed : styles.shrunk);

/** A card, row or checklist answer that can be tapped. It shrinks slightly under the finger. */
export function Pressable({ style, ...props }: PressableProps): ReactElement {
  return (
    <NativePressable
      {...props}
      {...pressBehaviour(props)}
      style={({ pressed }) => [style, pressed && pressedStyle()]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  shrunk: { opacity: 0.85, transform: [{ scale: 0.98 }] },
});
