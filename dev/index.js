import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import PreviewRoot from './PreviewRoot';
import { createPreviewServices } from './services/createPreviewServices';

// BottomSheetTextInput calls this on blur, and react-native-web has it under its former name only.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const apiUrl =
  localStorage.getItem('preview.apiUrl') ||
  process.env.EXPO_PUBLIC_API_URL ||
  'http://localhost:3000';
const { services, controls } = createPreviewServices({ apiUrl });
window.preview = controls;

registerRootComponent(() => <PreviewRoot services={services} />);
