// Starts the dev server, Metro for the phone's development build, and the browser preview.
import concurrently from 'concurrently';

import { TEST_LOGINS } from '../server/dev/settings.js';
import { OFFLINE_EXPO_ENV, ROOT_DIRECTORY } from './environment.js';
import {
  checkNodeVersion,
  checkPort,
  checkPostgres,
  checkServerPackages,
} from './prerequisites.js';
import { waitForUrl } from './waitForUrl.js';

const apiPort = Number(process.env.PORT ?? 3000);
const metroPort = Number(process.env.METRO_PORT ?? 8081);
const previewPort = Number(process.env.PREVIEW_PORT ?? 8082);
const apiUrl = `http://localhost:${apiPort}`;
const metroUrl = `http://localhost:${metroPort}`;
const previewUrl = `http://localhost:${previewPort}`;

checkNodeVersion();
checkServerPackages();
await checkPostgres();
await checkPort(apiPort, 'PORT');
await checkPort(metroPort, 'METRO_PORT');
await checkPort(previewPort, 'PREVIEW_PORT');

const { result } = concurrently(
  [
    { name: 'server', command: 'node server/dev/index.js' },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${metroPort}`,
      env: OFFLINE_EXPO_ENV,
    },
    {
      name: 'preview',
      command: `expo start dev --web --port ${previewPort}`,
      env: { ...OFFLINE_EXPO_ENV, BROWSER: 'none', EXPO_PUBLIC_API_URL: apiUrl },
    },
  ],
  { cwd: ROOT_DIRECTORY, killOthersOn: ['success', 'failure'], padPrefix: true },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

await waitForUrl(`${apiUrl}/health`);
await waitForUrl(`${metroUrl}/status`);
await waitForUrl(`${previewUrl}/status`);

const [returningLogin, newLogin] = TEST_LOGINS;
console.log(`
Kuzovok is running. Press Ctrl-C to stop it.

  Browser preview    ${previewUrl}
  API                ${apiUrl}
  Metro for a phone  ${metroUrl}

  Test login         ${returningLogin.phoneE164}, code ${returningLogin.code} (has order history)
                     ${newLogin.phoneE164}, code ${newLogin.code} (new customer)
`);
