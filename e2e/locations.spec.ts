import {
  addBooking,
  addLocation,
  createOrganization,
  createStaffedBooking,
  expect,
  readDevice,
  test,
  updateDevice,
  VENUE,
} from './support';

test('an owner places a location at their position', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const page = await openApp(owner, {
    device: { position: VENUE },
    screen: ['Locations'],
  });

  await page.getByRole('button', { name: 'Add location' }).click();
  await page.getByRole('button', { name: 'Use my position' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Harbor Loft');
  await page.getByRole('textbox', { name: 'Address' }).fill('18 Pier Street');
  await page.getByRole('button', { name: 'Save location' }).click();

  await expect(
    page.getByRole('button', { name: /Harbor Loft.*18 Pier Street.*100 m/ }),
  ).toBeVisible();
  const { items } = await owner.api.get('/locations');
  expect(items).toMatchObject([VENUE]);
});

test('an owner drags the pin and widens the radius', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const { id } = await addLocation(owner);
  const page = await openApp(owner, {
    screen: ['LocationForm', { locationId: id }],
  });
  const map = page.getByRole('img', { name: 'Map with the pin' });

  await map.dragTo(map, { targetPosition: { x: 300, y: 60 } });
  await page.getByRole('slider').click({ position: { x: 356, y: 22 } });
  await page.getByRole('button', { name: 'Save location' }).click();

  await expect(page.getByText(/ saved$/)).toBeVisible();
  const location = await owner.api.get('/locations/{id}', { path: { id } });
  expect(location.lat).toBeGreaterThan(VENUE.lat);
  expect(location.lng).toBeGreaterThan(VENUE.lng);
  expect(location.radiusM).toBe(1000);
});

test('one tap on a booking card leads to a draft, whose pin is pasted', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  const { id } = await addLocation(owner, {
    lat: null,
    lng: null,
    name: 'Ridge Barn',
  });
  await addBooking(owner, { locationId: id });
  const page = await openApp(owner, { screen: ['Bookings'] });
  const placePinButton = page.getByRole('button', {
    name: 'Place pin for Ridge Barn',
  });
  await updateDevice(page, { clipboardText: `40°30'00.0"N 74°15'00.0"W` });

  await placePinButton.click();
  await page.getByRole('button', { name: 'Paste' }).click();
  await page.getByRole('button', { name: 'Save location' }).click();

  await expect(page.getByTestId('booking-card')).toBeVisible();
  await expect(placePinButton).toBeHidden();
  expect(
    await owner.api.get('/locations/{id}', { path: { id } }),
  ).toMatchObject({ lat: 40.5, lng: -74.25 });
});

test('a denied position read offers the settings', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await createOrganization(server), {
    device: { permission: 'denied' },
    screen: ['LocationForm'],
  });

  await page.getByRole('button', { name: 'Use my position' }).click();
  await page.getByRole('button', { name: 'Open settings' }).click();

  const device = await readDevice(page);
  expect(device.settingsOpenCount).toBe(1);
});

test('a duplicate name is reported at its field', async ({
  openApp,
  server,
}) => {
  const owner = await createOrganization(server);
  await addLocation(owner, { name: 'Harbor Loft' });
  const page = await openApp(owner, { screen: ['LocationForm'] });

  await page.getByRole('textbox', { name: 'Name' }).fill('harbor  loft');
  await page.getByRole('button', { name: 'Save without a pin' }).click();

  await expect(page.getByRole('alert')).toHaveText(
    'Another location already has this name.',
  );
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
});

test('deleting a location is blocked until its future shift is removed', async ({
  openApp,
  server,
}) => {
  const { owner, shift } = await createStaffedBooking(server);
  const page = await openApp(owner, { screen: ['Locations'] });
  const confirmButton = page.getByRole('button', {
    exact: true,
    name: 'Delete',
  });
  await page.getByRole('button', { name: /Harbor Loft/ }).click();
  await page.getByRole('button', { name: 'Delete location' }).click();

  await confirmButton.click();
  await expect(page.getByRole('alert')).toContainText('1 upcoming shift');

  await owner.api.delete('/shifts/{id}', { path: { id: shift.id } });
  await confirmButton.click();
  await expect(page.getByText('No locations yet')).toBeVisible();
});
