import { api, expect, test } from '../support/index.js';

test('launch', async ({ app, network, page, captureState }) => {
  await network.pauseRequests('GET', '/config');
  await app.launch({ customer: await api.createCustomer() });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState('app-launch');
});

test('error boundary', async ({ app, browserErrors, network, page, t, captureState }) => {
  browserErrors.allowPattern(/Cannot (read|destructure) propert/);
  await network.failRequests('GET', '/cities', { status: 200, json: { cities: [] } });
  await app.launch({ customer: await api.createCustomer() });
  await expect(page.getByText(t('crash.title'))).toBeVisible();
  await captureState('app-error-boundary');
});
