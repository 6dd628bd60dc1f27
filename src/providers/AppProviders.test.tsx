import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Text, type AppStateStatus } from 'react-native';

import { Button } from '@/components';
import { useMe, useSelectOrganization } from '@/hooks/session';
import { useNow } from '@/hooks/useNow';

import { buildMe } from '../../test/builders';
import { renderWithProviders } from '../../test/renderApp';
import { createStubApi } from '../../test/stubApi';

function UserProbe() {
  const selectOrganization = useSelectOrganization();
  return (
    <>
      <Text>{useMe().data?.id ?? 'no data'}</Text>
      <Text>{useNow(3_600_000).toUTC().toFormat('yyyy-MM-dd')}</Text>
      <Button
        label="Switch"
        onPress={() => selectOrganization('organization-2')}
      />
    </>
  );
}

function changeAppState(appState: AppStateStatus) {
  const [, listener] =
    jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
  act(() => listener?.(appState));
}

async function renderProbe() {
  const { adapter, routes } = createStubApi({
    'GET /me': { data: buildMe({ id: 'first response' }) },
  });
  const fakes = await renderWithProviders(<UserProbe />, { adapter });
  await screen.findByText('first response');
  routes['GET /me'] = { data: buildMe({ id: 'second response' }) };
  return { ...fakes, routes };
}

test('returning to the foreground refetches', async () => {
  await renderProbe();

  changeAppState('background');
  changeAppState('active');

  expect(await screen.findByText('second response')).toBeOnTheScreen();
});

test('reconnecting refetches', async () => {
  const { device } = await renderProbe();

  act(() => device.update({ isOnline: false }));
  act(() => device.update({ isOnline: true }));

  expect(await screen.findByText('second response')).toBeOnTheScreen();
});

test('useNow catches up at once after the phone slept', async () => {
  await renderProbe();
  changeAppState('background');
  const dateSpy = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.UTC(2040, 5, 12));

  changeAppState('active');
  dateSpy.mockRestore();

  expect(screen.getByText('2040-06-12')).toBeOnTheScreen();
  await screen.findByText('second response');
});

test('another organization starts with an empty cache', async () => {
  await renderProbe();

  fireEvent.press(screen.getByRole('button', { name: 'Switch' }));

  expect(screen.getByText('no data')).toBeOnTheScreen();
  await screen.findByText('second response');
});
