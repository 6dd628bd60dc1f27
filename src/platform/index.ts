export { PlatformServicesContext, usePlatformServices } from './context';
export type * from './types';
