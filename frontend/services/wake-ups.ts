import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back whenever the server may have come into or gone out of reach. Only a request can tell which. */
export function onWakeUp(listener: () => void): () => void {
  const network = addNetworkStateListener(() => listener());
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    network.remove();
    foreground.remove();
  };
}
