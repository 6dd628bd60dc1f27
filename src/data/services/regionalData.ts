import { api, type ResponseBody } from '@/data';

export interface RegionalData {
  currencies: ResponseBody<'get', '/currencies'>['items'];
  timeZones: ResponseBody<'get', '/timezones'>['items'];
}

export async function fetchRegionalData(
  signal: AbortSignal,
): Promise<RegionalData> {
  const [currencies, timeZones] = await Promise.all([
    api.get('/currencies', { signal }),
    api.get('/timezones', { signal }),
  ]);
  return { currencies: currencies.items, timeZones: timeZones.items };
}
