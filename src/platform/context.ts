import { createContext, useContext } from 'react';

import type { PlatformServices } from './types';

export const PlatformServicesContext = createContext<null | PlatformServices>(
  null,
);

export function usePlatformServices(): PlatformServices {
  const services = useContext(PlatformServicesContext);
  if (!services) {
    throw new Error('usePlatformServices requires a PlatformServicesContext');
  }
  return services;
}
