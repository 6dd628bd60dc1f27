import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components';

import { renderWithProviders } from '../../test/renderApp';
import { createStubApi } from '../../test/stubApi';
import { useSignOut } from './session';
import { useShareExport } from './useShareExport';

function ExportControls({
  download,
}: {
  download: () => Promise<ArrayBuffer>;
}) {
  const { mutate } = useShareExport();
  return (
    <>
      <Button
        label="Export"
        onPress={() => mutate({ download, fileName: 'payroll.csv' })}
      />
      <Button label="Sign out" onPress={useSignOut()} />
    </>
  );
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

const DOWNLOAD_DURATION_MS = 5000;

async function startExport() {
  const download = () =>
    new Promise<ArrayBuffer>((resolve) => {
      setTimeout(() => resolve(new ArrayBuffer(0)), DOWNLOAD_DURATION_MS);
    });
  const { device } = await renderWithProviders(
    <ExportControls download={download} />,
    {
      adapter: createStubApi({}).adapter,
    },
  );
  await pressButton('Export');
  return device;
}

beforeEach(() => jest.useFakeTimers());

test('a finished download is shared', async () => {
  const device = await startExport();

  await act(() => jest.advanceTimersByTimeAsync(DOWNLOAD_DURATION_MS));

  expect(device.state.sharedFiles).toMatchObject([{ name: 'payroll.csv' }]);
});

test('a download that finishes after sign-out is not shared', async () => {
  const device = await startExport();
  await pressButton('Sign out');

  await act(() => jest.advanceTimersByTimeAsync(DOWNLOAD_DURATION_MS));

  expect(device.state.sharedFiles).toEqual([]);
});
