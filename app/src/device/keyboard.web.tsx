// A browser keeps the focused field visible by itself, so its bundle is spared the animation libraries.
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';

export function InputRoot({ children }: { children: ReactNode }): ReactElement {
  return <>{children}</>;
}

export function TypingScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}

export const AboveKeyboard = View;

export function OnKeyboard({ gap, ...props }: ViewProps & { gap: number }): ReactElement {
  return <View {...props} />;
}
