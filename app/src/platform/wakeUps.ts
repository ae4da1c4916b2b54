import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo would otherwise probe a Google address. The app needs only to know that a link is up.
// Configuring drops every listener, so it comes before the first.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` when the app returns to the foreground or the network seems to be back. */
export function onWakeUp(listener: () => void): () => void {
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  let wasDown = false;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (wasDown && isConnected) listener();
    wasDown = isConnected === false;
  });
  return () => {
    foreground.remove();
    stopWatchingNetwork();
  };
}

/** Calls `listener` when the phone says that it has lost its network. */
export const onNetworkLoss = (listener: () => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) listener();
  });
