import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { getHealth } from './generated';

const PROBE_INTERVAL_MS = 3000;

/** A failure is handled by the client's interceptor, which sets the app offline. */
async function probeApi(): Promise<void> {
  const { status } = await getHealth({ throwOnError: false });
  if (status === 200) onlineManager.setOnline(true);
}

/**
 * Treats the app as online whenever the API answers. A network change only
 * triggers a probe, since a connected phone may still be unable to reach the API.
 * Returns the function that stops monitoring.
 */
export function startConnectivityMonitor(): () => void {
  // By default NetInfo tests reachability with a request to Google.
  configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = addEventListener(probeApi);

  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );

  const probeTimer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void probeApi();
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
