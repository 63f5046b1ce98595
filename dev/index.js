import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import App from '../App';
import { createPreviewServices } from './services/createPreviewServices';

// BottomSheetTextInput calls this on blur, and react-native-web has it under its former name only.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const apiUrl =
  localStorage.getItem('preview.apiUrl') ??
  process.env.EXPO_PUBLIC_API_URL ??
  'http://localhost:3000';
const storedInsets = JSON.parse(localStorage.getItem('preview.safeAreaInsets'));
const insets = { top: 0, right: 0, bottom: 0, left: 0, ...storedInsets };
const { services, controls } = createPreviewServices({ apiUrl });
window.preview = controls;

function PreviewRoot() {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

registerRootComponent(PreviewRoot);
