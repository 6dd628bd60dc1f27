import {
  addMember,
  chooseImportFile,
  createImportKey,
  createOrganization,
  expect,
  getVisibleText,
  IMPORT_RECORD,
  openScreen,
  postRecords,
  pressButton,
  readDevice,
  setOffline,
  STANDARD_HEADER,
  test,
} from './support';

const STANDARD_ROW =
  'B-1,Alvarez wedding,Harbor Loft,2027-06-19 17:00,2027-06-19 23:00,145000,1,confirmed';

test('acceptance check 7: a repeated record with a new price updates its booking', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const page = await openApp(owner, { screen: ['ImportSettings'] });
  await pressButton(page, 'Create key');
  await pressButton(page, 'Copy key');
  const { clipboardText: importKey } = await readDevice(page);

  await postRecords(owner, importKey, IMPORT_RECORD);
  await postRecords(owner, importKey, {
    ...IMPORT_RECORD,
    priceMinor: 160_000,
  });

  await openScreen(page, 'Bookings');
  await expect(getVisibleText(page, '$1,600')).toBeVisible();
  await expect(getVisibleText(page, /^Alvarez wedding$/)).toHaveCount(1);
});

test('an uploaded booking is pinned and staffed, and its new time reaches the crew', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const crewPage = await openApp(await addMember(owner));
  const buildFile = (startTime: string) => [
    'Bookings, June 2027',
    'External ID;Client name;Location name;Starts at;Ends at;Price minor;Crew needed;Status',
    `B-1;Alvarez wedding;Harbor Loft;2027-06-13 ${startTime};2027-06-13 23:00;145000;1;confirmed`,
    'B-2;Okafor party;Elm Garden;2027-06-20 18:00;2027-06-20 14:00;78000;1;confirmed',
  ];
  const page = await openApp(owner, { screen: ['Bookings'] });

  await pressButton(page, 'Import bookings');
  await chooseImportFile(page, buildFile('17:00'));
  await expect(page.getByText('Row 4 · Ends at')).toBeVisible();
  await expect(
    page.getByText('“2027-06-20 14:00” isn’t after the start.'),
  ).toBeVisible();
  await pressButton(page, 'Import 1 booking');

  await pressButton(page, 'Place pin');
  await pressButton(page, 'Use my position');
  await pressButton(page, 'Save location');
  await expect(getVisibleText(page, /^Pinned$/)).toBeVisible();

  await pressButton(page, 'View bookings');
  await pressButton(page, /^Alvarez wedding, /);
  await pressButton(page, 'Assign crew');
  await pressButton(page, 'Assign Casey Crew');
  await expect(crewPage.getByText('Tomorrow, 5:00 – 11:00 PM')).toBeVisible();

  await openScreen(page, 'BookingImport');
  await chooseImportFile(page, buildFile('18:30'));
  await pressButton(page, 'Import 1 booking');
  await expect(crewPage.getByText('Tomorrow, 6:30 – 11:00 PM')).toBeVisible();
});

test('a column mapping is remembered for the next file', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const buildFile = (price: string) => [
    'Booking ID,Customer,Where,Event Date,Start,End,Total',
    `1001,Alvarez wedding,Harbor Loft,6/19/2027,8:00 PM,1:00 AM,"${price}"`,
  ];
  const page = await openApp(owner, { screen: ['BookingImport'] });
  await chooseImportFile(page, buildFile('$1,450.00'));
  await pressButton(page, /^Location/);
  await page.getByRole('radio', { name: 'Where' }).click();
  await pressButton(page, 'Preview import');
  await pressButton(page, 'Import 1 booking');
  await pressButton(page, 'View bookings');

  await pressButton(page, 'Import bookings');
  await chooseImportFile(page, buildFile('$1,600.00'));
  await pressButton(page, 'Import 1 booking');

  await expect(page.getByText('1 booking imported')).toBeVisible();
  const { items } = await owner.api.get('/bookings');
  expect(items).toMatchObject([
    {
      endsAt: '2027-06-20T05:00:00Z',
      locationName: 'Harbor Loft',
      priceMinor: 160_000,
    },
  ]);
});

test('the owner settles a date order that the file does not prove', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const page = await openApp(owner, { screen: ['BookingImport'] });
  await chooseImportFile(page, [
    STANDARD_HEADER,
    STANDARD_ROW.replaceAll('2027-06-19', '07/08/2027'),
  ]);

  await page.getByRole('radio', { name: 'Saturday, August 7' }).click();
  await pressButton(page, 'Preview import');
  await pressButton(page, 'Import 1 booking');

  await expect(page.getByText('1 booking imported')).toBeVisible();
  const { items } = await owner.api.get('/bookings');
  expect(items).toMatchObject([{ startsAt: '2027-08-07T21:00:00Z' }]);
});

test('a failed confirmation keeps the preview', async ({ openApp, server }) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['BookingImport'],
  });
  await chooseImportFile(page, [STANDARD_HEADER, STANDARD_ROW]);
  await expect(page.getByText('Alvarez wedding')).toBeVisible();
  await setOffline(page);

  await pressButton(page, 'Import 1 booking');

  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await expect(page.getByText('Alvarez wedding')).toBeVisible();
});

test('a preview renders only the visible ones of 2,000 bad rows', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['BookingImport'],
  });

  await chooseImportFile(page, [
    STANDARD_HEADER,
    ...Array.from({ length: 2000 }, (_, index) => `B-${index}`),
  ]);

  await expect(page.getByText('2,000 skipped rows')).toBeVisible();
  expect(await page.getByText(/^Row \d/).count()).toBeLessThan(50);
});

test('a workbook gets instructions for saving it as CSV', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['BookingImport'],
  });

  await chooseImportFile(
    page,
    Buffer.from([0x50, 0x4b, 3, 4, 20, 0]),
    'bookings.xlsx',
  );

  await expect(
    page.getByText('Save this spreadsheet as CSV first'),
  ).toBeVisible();
});

test('an oversized file is refused with the limit', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['BookingImport'],
  });

  await chooseImportFile(page, Buffer.alloc(10 * 1024 * 1024 + 1, 'a'));

  await expect(page.getByText('The limit is 10 MB.')).toBeVisible();
});

test('cancelling the picker keeps the preview', async ({ openApp, server }) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['BookingImport'],
  });
  await chooseImportFile(page, [STANDARD_HEADER, STANDARD_ROW]);
  await expect(page.getByText('Alvarez wedding')).toBeVisible();

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose another file'),
  ]);
  await chooser.element().dispatchEvent('cancel');

  await pressButton(page, 'Import 1 booking');
  await expect(page.getByText('1 booking imported')).toBeVisible();
});

test('the template goes to the share sheet', async ({ openApp, server }) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['BookingImport'],
  });

  await pressButton(page, /^Share the template/);

  await expect
    .poll(() => readDevice(page))
    .toMatchObject({
      sharedFiles: [{ text: expect.stringContaining('externalId,clientName') }],
    });
});

test('replacing the key revokes the previous one', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const previousKey = await createImportKey(owner);
  const page = await openApp(owner, { screen: ['ImportSettings'] });

  await pressButton(page, 'Replace key');
  await pressButton(page, 'Replace');

  await expect(page.getByText('Copy the key now.')).toBeVisible();
  expect(await postRecords(owner, previousKey, IMPORT_RECORD)).toBe(401);
});

test('the history explains a refused record', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  await postRecords(owner, await createImportKey(owner), {
    ...IMPORT_RECORD,
    status: 'tentative',
  });
  const page = await openApp(owner, { screen: ['ImportSettings'] });

  await pressButton(page, /^1 skipped/);

  await expect(page.getByText('“tentative” isn’t a status.')).toBeVisible();
});
