import { Linking } from 'react-native';

import type { LinkService } from '../types';

async function openUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

export const linkService: LinkService = {
  dialNumber: (phoneNumber) =>
    openUrl(`tel:${phoneNumber.replaceAll(/[^\d+]/g, '')}`),
  openUrl,
};
