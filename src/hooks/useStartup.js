import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { startConnectivityMonitor } from '../api/connectivity';
import { restoreQueryCache, startQueryCachePersistence } from '../api/queryClient';
import { useDraftStore } from '../stores/draftStore';
import { restoreSession } from '../stores/sessionStore';
import { restoreSettings } from '../stores/settingsStore';
import { fontAssets } from '../theme/fontAssets';

/** @import { Services } from './useServices' */

/**
 * Loads the fonts and everything stored on the phone. Nothing here waits for the network.
 * @param {Services} services
 * @returns {boolean} Whether the first screen can be rendered.
 */
export function useStartup(services) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    restoreStoredState(services).finally(() => setIsRestored(true));
  }, [services]);

  useEffect(() => (isRestored ? startQueryCachePersistence() : undefined), [isRestored]);
  useEffect(() => (isRestored ? startConnectivityMonitor() : undefined), [isRestored]);

  return isRestored && (areFontsLoaded || fontError !== null);
}

async function restoreStoredState(services) {
  await Promise.all([restoreSettings(), restoreQueryCache(), useDraftStore.persist.rehydrate()]);
  // Last, because without a token it deletes the customer data restored above.
  await restoreSession(services);
}
