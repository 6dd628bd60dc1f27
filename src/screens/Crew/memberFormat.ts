import { formatCount } from '@/utils';

export function formatLocationScope(locationIds: null | string[]): string {
  return locationIds === null
    ? 'All locations'
    : formatCount(locationIds.length, 'location');
}
