import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import App from './App';
import DateTimePicker from './src/services/dateTimePicker/DateTimePicker';
import { linkService } from './src/services/linkService';
import { locationService } from './src/services/locationService';
import { createMapboxMap } from './src/services/map/createMapboxMap';
import { pushService } from './src/services/pushService';
import { resolveApiUrl } from './src/services/resolveApiUrl';
import { shareService } from './src/services/shareService';
import { tokenStorage } from './src/services/tokenStorage';

const services = {
  apiUrl: resolveApiUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    isRelease: !__DEV__,
    platform: Platform.OS,
  }),
  tokenStorage,
  pushService,
  locationService,
  shareService,
  linkService,
  DateTimePicker,
  MapView: createMapboxMap({ accessToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN }),
};

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
