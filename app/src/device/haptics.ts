import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A light tick. Many tablets have no motor, which is not worth reporting. */
export function tick(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
