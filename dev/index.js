import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import PreviewRoot from './PreviewRoot';
import { createPreviewServices } from './services/createPreviewServices';

const apiUrl =
  localStorage.getItem('preview.apiUrl') ||
  process.env.EXPO_PUBLIC_API_URL ||
  'http://localhost:3000';
const { services, controls } = createPreviewServices({ apiUrl });
window.preview = controls;

registerRootComponent(() => <PreviewRoot services={services} />);
