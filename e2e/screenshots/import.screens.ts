import {
  addLocation,
  captureScreen,
  chooseImportFile,
  createImportKey,
  createOrganization,
  expect,
  getTimeAfter,
  IMPORT_RECORD,
  postRecords,
  pressButton,
  setOffline,
  STANDARD_HEADER,
  test,
} from '../support';

const EXPORT_FILE = [
  'Upcoming events',
  'Booking ID,Customer,Where,Event Date,Start,End,Total,Staff,Status',
  'B-1,Alvarez wedding,Harbor Loft,6/19/2027,5:00 PM,11:00 PM,"$1,600.00",2,Confirmed',
  'B-2,Northwind launch,Harbor Loft,6/24/2027,6:00 PM,10:00 PM,"$1,450.00",2,Confirmed',
  'B-3,Featherstonehaugh-Oyelaran silver anniversary dinner,The Conservatory at Lakeside Botanical Gardens,6/26/2027,7:30 PM,1:00 AM,"$12,780.50",4,Confirmed',
  'B-4,Okafor birthday,Harbor Loft,6/27/2027,2:00 PM,TBD,$780.00,1,Confirmed',
  'B-5,Moreau reunion,Harbor Loft,7/3/2027,7:00 PM,11:00 PM,"$1,100.00",1,Tentative',
  'B-6,Tanaka brunch,Harbor Loft,7/4/2027,10:00 AM,1:00 PM,$640.00,1,Canceled',
];

test('import, from the file to the result', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  await addLocation(owner, { name: 'Harbor Loft' });
  await postRecords(owner, await createImportKey(owner), IMPORT_RECORD);
  const page = await openApp(owner, { screen: ['BookingImport'] });
  await captureScreen(page, 'start');

  await chooseImportFile(page, EXPORT_FILE);
  await pressButton(page, 'Preview import');
  await captureScreen(page, 'mapping-incomplete');
  await pressButton(page, /^Location/);
  await captureScreen(page, 'mapping-picker');
  await page.getByRole('radio', { name: 'Where' }).click();
  await captureScreen(page, 'mapping', { height: 1600 });

  await pressButton(page, 'Preview import');
  await expect(page.getByText('2 skipped rows')).toBeVisible();
  await captureScreen(page, 'preview', { height: 1300 });
  await pressButton(page, 'Import 4 bookings');
  await expect(page.getByText('4 bookings imported')).toBeVisible();
  await captureScreen(page, 'result');
});

test('import, files that need attention', async ({ openApp, server }) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['BookingImport'],
  });
  await chooseImportFile(
    page,
    Buffer.from([0x50, 0x4b, 3, 4]),
    'bookings.xlsx',
  );
  await expect(
    page.getByText('Save this spreadsheet as CSV first'),
  ).toBeVisible();
  await captureScreen(page, 'not-csv');

  await chooseImportFile(page, [
    STANDARD_HEADER,
    'B-1,Bell gala,Union Hall,07/08/2027 17:00,07/08/2027 23:00,-500',
  ]);
  await page.getByRole('radio', { name: 'Month first' }).click();
  await captureScreen(page, 'date-order');

  await pressButton(page, 'Preview import');
  await expect(page.getByText('No row can be imported')).toBeVisible();
  await captureScreen(page, 'preview-no-valid-row');
});

test('import, after the trial', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  await server.setClock(getTimeAfter(31 * 24 * 60));
  await captureScreen(
    await openApp(owner, { screen: ['BookingImport'] }),
    'read-only',
  );
});

test('import settings, first key', async ({ openApp, server }) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['ImportSettings'],
  });
  await expect(page.getByText('No imports yet')).toBeVisible();
  await captureScreen(page, 'settings-empty');

  await pressButton(page, 'Create key');
  await expect(page.getByText('Copy the key now.')).toBeVisible();
  await captureScreen(page, 'settings-new-key');
});

test('import settings, with a history', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  const importKey = await createImportKey(owner);
  await owner.http.post(
    '/bookings/import',
    `${STANDARD_HEADER}\nB-9,Bell gala,Union Hall,2027-07-08 17:00,23:00`,
  );
  await server.setClock(getTimeAfter(2 * 24 * 60));
  await postRecords(owner, importKey, 'clientName=Bell');
  await server.setClock(getTimeAfter(3 * 24 * 60));
  await postRecords(owner, importKey, [
    IMPORT_RECORD,
    { ...IMPORT_RECORD, externalId: 'B-2', status: 'tentative' },
    { ...IMPORT_RECORD, externalId: 'B-3', locationName: '' },
  ]);
  const page = await openApp(owner, { screen: ['ImportSettings'] });
  await expect(page.getByText('Import failed')).toBeVisible();
  await captureScreen(page, 'settings');

  await pressButton(page, /2 skipped/);
  await captureScreen(page, 'settings-errors');
  await pressButton(page, 'Close');
  await pressButton(page, 'Replace key');
  await captureScreen(page, 'settings-replace-key');
  await pressButton(page, 'Cancel');
  await setOffline(page);
  await captureScreen(page, 'settings-offline');
});

test('import settings, loading and error', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  const paths = ['/organization/import-key', '/imports'];
  await captureScreen(
    await openApp(owner, { heldPaths: paths, screen: ['ImportSettings'] }),
    'settings-loading',
  );

  const page = await openApp(owner, {
    failingPaths: paths,
    screen: ['ImportSettings'],
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'settings-error');
});
