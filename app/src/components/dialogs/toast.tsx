import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { radius, size, space } from '../../theme';
import { useFloatingGap } from '../layout/clearance';

interface Toast {
  key: number;
  message: string;
  action?: { label: string; onPress: () => void };
}

const SHORTEST_MS = 3000;
const MS_PER_CHARACTER = 50;
const MS_TO_ACT = 4000;

let show: ((toast: Toast) => void) | undefined;
let shown = 0;

/** A passing message over whichever screen is showing. */
export function toast(message: string, action?: Toast['action']): void {
  show?.({ key: (shown += 1), message, action });
}

export function ToastHost(): ReactElement | null {
  const [current, setCurrent] = useState<Toast | null>(null);
  const bottom = useFloatingGap() + size.tabBar + space.sm;

  useEffect(() => {
    show = setCurrent;
    return () => (show = undefined);
  }, []);

  if (!current) return null;
  const { key, message, action } = current;
  return (
    <Snackbar
      key={key}
      visible
      action={action}
      duration={SHORTEST_MS + message.length * MS_PER_CHARACTER + (action ? MS_TO_ACT : 0)}
      onDismiss={() => setCurrent(null)}
      wrapperStyle={[styles.wrapper, { bottom }]}
      // A message with no button lets taps through to what it covers.
      pointerEvents={action ? 'auto' : 'none'}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: size.dialog, paddingBottom: 0 },
  toast: { borderRadius: radius.button },
});
