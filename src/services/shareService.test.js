import { Share } from 'react-native';

import { shareService } from './shareService';

it('opens the share sheet with the text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await shareService.shareText('Мой код: K7M2QX');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Мой код: K7M2QX' });
});
