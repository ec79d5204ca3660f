import { useState, type ReactElement } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { pressBehaviour, pressedStyle, type PressableProps } from './Pressable';

/** The surface of a button or chip: Paper's ripple, with the slight shrink of every other control. */
export function Touchable({
  style,
  children,
  ...props
}: Omit<PressableProps, 'ref' | 'disabled' | 'onPressIn' | 'onPressOut' | 'onLongPress'> & {
  disabled?: boolean;
}): ReactElement {
  const [isPressed, setPressed] = useState(false);
  return (
    <TouchableRipple
      {...props}
      {...pressBehaviour(props)}
      borderless
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, isPressed && !props.disabled && pressedStyle()]}
    >
      {/* Paper takes one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
