import type { Page } from '@playwright/test';

import type { Schema } from '@/data';

import { pickFile } from './app';
import { pressButton } from './controls';
import type { Member } from './users';

export const STANDARD_HEADER =
  'externalId,clientName,locationName,startsAt,endsAt,priceMinor,crewNeeded,status';

export const IMPORT_RECORD: Schema<'ImportRecord'> = {
  clientName: 'Alvarez wedding',
  crewNeeded: 1,
  endsAt: '2027-06-19T23:00:00-04:00',
  externalId: 'B-1',
  locationName: 'Harbor Loft',
  priceMinor: 145_000,
  startsAt: '2027-06-19T17:00:00-04:00',
  status: 'confirmed',
};

export async function createImportKey(owner: Member): Promise<string> {
  const { importKey } = await owner.api.post('/organization/import-key');
  return importKey;
}

/** Posts as booking software does, and resolves to the status. */
export async function postRecords(
  owner: Member,
  importKey: string,
  body: unknown,
): Promise<number> {
  const http = owner.server.createHttpClient({
    Authorization: `Bearer ${importKey}`,
  });
  const { status } = await http.post('/import/bookings', body, {
    validateStatus: null,
  });
  return status;
}

export async function chooseImportFile(
  page: Page,
  lines: Buffer | string[],
  name = 'june-bookings.csv',
): Promise<void> {
  const content = Array.isArray(lines) ? lines.join('\r\n') : lines;
  await pickFile(page, { content, name }, () =>
    pressButton(page, /^Choose (a CSV|another) file$/),
  );
}
