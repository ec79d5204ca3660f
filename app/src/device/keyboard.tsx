import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollView, type ScrollViewProps, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** Room under the focused field for its error and the docked buttons. */
const ROOM_UNDER_FIELD = 112;

export function InputRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Scrolls the focused field clear of the keyboard. */
export function TypingScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={ROOM_UNDER_FIELD}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** Shrinks to the space above the keyboard. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

/** Rides on top of the keyboard. `gap` is the space under it that the keyboard takes over. */
export function OnKeyboard({ gap, ...props }: ViewProps & { gap: number }): ReactElement {
  return <KeyboardStickyView offset={{ opened: gap }} {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
