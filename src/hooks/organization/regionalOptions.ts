import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { FixedOffsetZone } from 'luxon';

import type { Option } from '@/components';
import {
  fetchRegionalData,
  type RegionalData,
} from '@/data/services/regionalData';
import { DISPLAY_LOCALE, formatTimeZone, joinDetails } from '@/utils';

export interface RegionalOptions {
  currencies: Option[];
  timeZones: Option[];
}

/** The server's time zones and currencies, as options for a picker. */
export function useRegionalOptions(): UseQueryResult<RegionalOptions> {
  return useQuery({
    meta: { persist: false },
    queryFn: ({ signal }) => fetchRegionalData(signal),
    queryKey: ['organization', 'regional-data'],
    select: buildRegionalOptions,
    staleTime: 'static',
  });
}

function buildRegionalOptions({
  currencies,
  timeZones,
}: RegionalData): RegionalOptions {
  return {
    currencies: sortByLabel(
      currencies.map(({ code, name }) => ({
        description: code,
        label: name,
        value: code,
      })),
    ),
    timeZones: sortByLabel(
      timeZones.map(({ name, offsetMinutes }) => ({
        description: joinDetails(
          name.includes('/') && name.split('/', 1)[0],
          FixedOffsetZone.instance(offsetMinutes).name,
        ),
        label: formatTimeZone(name),
        value: name,
      })),
    ),
  };
}

function sortByLabel(options: Option[]): Option[] {
  // localeCompare would create a collator for each comparison, which is slow on Hermes.
  const collator = new Intl.Collator(DISPLAY_LOCALE);
  return options.sort((first, second) =>
    collator.compare(first.label, second.label),
  );
}
