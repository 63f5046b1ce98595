import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import App from '../App';
import DesktopPreview from './panel/DesktopPreview';
import { FRAME_INSETS, FRAME_NAME } from './panel/PhoneFrame';

const MIN_DESKTOP_WIDTH = 800;

const safeAreaInsets = {
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  ...(window.name === FRAME_NAME
    ? FRAME_INSETS
    : JSON.parse(localStorage.getItem('preview.safeAreaInsets'))),
};

/**
 * Only the app in a narrow window, which includes the phone frame's own iframe.
 * @param {{ services: import('../src/hooks/useServices').Services }} props
 */
export default function PreviewRoot({ services }) {
  const { width } = useWindowDimensions();

  if (width >= MIN_DESKTOP_WIDTH) {
    return <DesktopPreview apiUrl={services.apiUrl} />;
  }
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={safeAreaInsets}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
