import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { preventHiddenScrolling } from './preventHiddenScrolling';
import PreviewRoot from './PreviewRoot';
import { createPreviewServices } from './services/createPreviewServices';

const apiUrl =
  localStorage.getItem('preview.apiUrl') ||
  process.env.EXPO_PUBLIC_API_URL ||
  'http://localhost:3000';
const { services, controls } = createPreviewServices({ apiUrl });
window.preview = controls;
preventHiddenScrolling();

registerRootComponent(() => <PreviewRoot services={services} />);
