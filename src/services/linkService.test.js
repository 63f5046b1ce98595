import { Linking } from 'react-native';

import { linkService } from './linkService';

it('passes a URL to the system', async () => {
  await linkService.openUrl('tel:+78005550100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+78005550100');
});

it('rejects when no app can open the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(linkService.openUrl('tel:+78005550100')).rejects.toThrow('Unable to open URL');
});

it('opens the system settings', async () => {
  await linkService.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
