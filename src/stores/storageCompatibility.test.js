import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { NETWORK_FAILURE } from '../testing/fakeApi';
// The AsyncStorage values exactly as release 1.0.0 wrote them. Never edit or regenerate this file:
// a test that fails here needs a migration.
import storage from '../testing/release1Storage.json';
import { pressControl, renderTab } from '../testing/renderApp';
import { useDraftStore } from './draftStore';

function launchOffline(tabName) {
  onlineManager.setOnline(false);
  return renderTab(tabName, { storage, routes: { 'GET /health': NETWORK_FAILURE } });
}

describe('with the storage of release 1.0.0 and no connection, the app restores', () => {
  it('the language', async () => {
    await launchOffline('Профиль');

    expect(screen.getByLabelText('Язык: Русский')).toBeOnTheScreen();
  });

  it('the profile', async () => {
    await launchOffline('Профиль');

    expect(screen.getByLabelText('Имя: Гульнара')).toBeOnTheScreen();
    expect(screen.getByLabelText('Город: Казань')).toBeOnTheScreen();
  });

  it('every field of the draft', async () => {
    await launchOffline('Главная');

    expect(useDraftStore.getState()).toMatchObject({
      pickup: { text: 'улица Пушкина, 52', details: { floor: '7' } },
      dropoffs: [{ text: 'Чистопольская улица, 33' }],
      vehicleClass: 'large',
      moverCount: 2,
      mode: 'scheduled',
      scheduledLocalTime: '2027-01-14T14:30',
      comment: 'Заезд со двора',
      cargoCounts: { box: 12 },
      idempotencyKey: '050c0b46-fcc6-4fa2-8531-0194c65cd059',
      submittedAt: '2027-01-14T09:48:06.913Z',
    });
  });

  it('the active order', async () => {
    const { user } = await launchOffline('Заказы');

    await pressControl(user, /Бригада назначена/);

    expect(screen.getByText('Рустам, водитель')).toBeOnTheScreen();
  });

  it('the bill of a past order', async () => {
    const { user } = await launchOffline('Заказы');

    await pressControl(user, /Выполнен/);

    expect(screen.getByTestId('order-details')).toHaveTextContent(/Итого5 500 ₽/);
  });

  it('the tariffs', async () => {
    await launchOffline('Тарифы');

    expect(screen.getByText('550 ₽/ч')).toBeOnTheScreen();
  });

  it('the referral credits', async () => {
    await launchOffline('Друзья');

    expect(screen.getByText('Ждём заказ друга')).toBeOnTheScreen();
  });
});
