import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { apiClient } from './client';

const PROBE_INTERVAL_MS = 3_000;

let probeController = new AbortController();

/**
 * Keeps `onlineManager` and `focusManager` current. The app is online while its own server
 * answers: the API client reports every outcome, and `/health` is probed while offline.
 * @returns {() => void} Stops monitoring.
 */
export function startConnectivityMonitor() {
  // NetInfo's own probe targets a Google host and reports offline wherever that host is blocked.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else probeServerIfOffline();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
  });
  const probeIntervalId = setInterval(probeServerIfOffline, PROBE_INTERVAL_MS);
  const unsubscribeFromOnlineManager = onlineManager.subscribe(abortProbes);

  return () => {
    unsubscribeFromNetInfo();
    unsubscribeFromOnlineManager();
    appStateSubscription.remove();
    clearInterval(probeIntervalId);
  };
}

function probeServerIfOffline() {
  if (onlineManager.isOnline() || !focusManager.isFocused()) return;
  // The API client has already recorded the outcome of a failed probe.
  apiClient.get('/health', { signal: probeController.signal }).catch(() => {});
}

// A probe sent during an outage can time out after it, which would put the app offline again.
function abortProbes() {
  probeController.abort();
  probeController = new AbortController();
}
