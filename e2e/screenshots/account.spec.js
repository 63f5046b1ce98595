import { submitPhone, submitProfile } from '../steps/account.js';
import { api, devServer, expect, test } from '../support/index.js';

const MAX_CODE_ATTEMPT_COUNT = 5;

test('sign-in phone', async ({ app, network, page, t, captureState }) => {
  await app.launch();
  await page.getByLabel(t('signIn.phoneLabel')).fill('+7 917 12');
  await page.getByRole('button', { name: t('signIn.getCode') }).click();
  await expect(page.getByText(t('common.invalidPhone'))).toBeVisible();
  await captureState('sign-in-invalid');

  await page.getByRole('button', { name: t('signIn.consent.link') }).click();
  await expect(page.getByText(t('signIn.consent.introduction'))).toBeInViewport();
  await captureState('sign-in-consent');

  await page.getByRole('button', { name: t('signIn.consent.accept'), exact: true }).click();
  await expect(page.getByText(t('signIn.consent.introduction'))).toBeHidden();
  await page.getByLabel(t('signIn.phoneLabel')).fill('+7 900 123-45-67');
  await captureState('sign-in-phone');

  await network.pauseRequests('POST', '/auth/code');
  await page.getByRole('button', { name: t('signIn.getCode') }).click();
  await expect(page.getByRole('button', { name: t('signIn.getCode') })).toBeDisabled();
  await captureState('sign-in-sending');
});

test('sign-in code', async ({ app, page, t, captureState }) => {
  const phoneE164 = api.createPhoneNumber();
  const codeInput = page.getByLabel(t('signIn.code.label'));
  async function submitRejectedCode(code) {
    await codeInput.clear();
    await expect(page.getByRole('alert')).toBeHidden();
    await codeInput.fill(code);
    await expect(page.getByRole('alert')).toBeVisible();
  }
  await app.launch();
  await submitPhone(page, t, phoneE164);
  await codeInput.fill('482');
  await captureState('sign-in-code');

  await devServer.advanceClock({ minutes: 6 });
  await submitRejectedCode(await devServer.getSmsCode(phoneE164));
  const resendButton = page.getByRole('button', { name: t('signIn.code.resend') });
  await expect(resendButton).toBeVisible();
  await captureState('sign-in-code-expired');

  await resendButton.click();
  await page.getByRole('button', { name: t('signIn.code.resent') }).click();
  const wrongCode = (await devServer.getSmsCode(phoneE164)) === '482913' ? '482914' : '482913';
  await submitRejectedCode(wrongCode);
  await captureState('sign-in-code-wrong');

  for (let attemptIndex = 0; attemptIndex < MAX_CODE_ATTEMPT_COUNT; attemptIndex += 1) {
    await submitRejectedCode(wrongCode);
  }
  await expect(page.getByText(t('errors.too_many_attempts'))).toBeVisible();
  await captureState('sign-in-code-too-many-attempts');
});

test('sign-in notices', async ({ app, network, page, t, captureState }) => {
  await app.launch({ customer: { token: 'expired-token' } });
  await expect(page.getByText(t('errors.unauthorized'))).toBeVisible();
  await captureState('sign-in-session-expired');

  await network.goOffline();
  await expect(page.getByText(t('offline.title'))).toBeVisible();
  await captureState('sign-in-offline');
});

test('profile setup without location', async ({ app, page, t, captureState }) => {
  await app.launch({ customer: await api.createSession() });
  await expect(page.getByText(t('profileSetup.cityDetection.denied'))).toBeVisible();
  await captureState('profile-setup-location-denied');

  await page.getByRole('button', { name: t('profileSetup.submit') }).click();
  await expect(page.getByText(t('profile.nameRequired'))).toBeVisible();
  await captureState('profile-setup-empty');

  await page.getByRole('button', { name: t('profileSetup.cityPlaceholder') }).click();
  await page.getByLabel(t('cityPicker.search')).fill('нов');
  await captureState('profile-setup-city-search');

  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByLabel(t('cityPicker.search'))).toBeHidden();
  await page.getByLabel(t('profileSetup.referralLabel')).fill('K7M4RZ');
  await submitProfile(page, t, 'Алия');
  await captureState('profile-setup-referral-rejected', {
    prepare: () => page.getByText(t('errors.unknown_referral_code')).scrollIntoViewIfNeeded(),
  });
});

test.describe(() => {
  test.use({ geolocation: { latitude: 55.79, longitude: 49.12 }, permissions: ['geolocation'] });

  test('profile setup with location', async ({ app, page, t, captureState }) => {
    await app.launch({ customer: await api.createSession(), path: '/invite/K7M4RX' });
    await page.getByLabel(t('profile.name')).fill('Алия');
    await expect(page.getByText(t('profileSetup.cityDetection.found'))).toBeVisible();
    await captureState('profile-setup-city-preselected');
  });
});
