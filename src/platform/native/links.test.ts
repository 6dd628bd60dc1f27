import { Linking } from 'react-native';

import { linkService } from './links';

test('a number is dialed without its formatting', async () => {
  expect(await linkService.dialNumber('+1 (212) 555-0142')).toBe(true);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+12125550142');
});

test('a device without a dialer resolves to false', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler'));

  expect(await linkService.dialNumber('+12125550142')).toBe(false);
});
