import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export const isInForeground = (): boolean => AppState.currentState !== 'background';

/**
 * Calls back when the network changes or the app returns to the front. It is only a hint to ask the
 * server, since Android calls a hospital network with no internet unreachable.
 */
export function onWakeUp(listener: () => void): () => void {
  const network = addNetworkStateListener(listener);
  const focus = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    network.remove();
    focus.remove();
  };
}
