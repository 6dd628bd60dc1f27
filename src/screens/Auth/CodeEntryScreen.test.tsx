import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { buildErrorResponse, createStubApi } from '../../../test/stubApi';

async function renderCodeEntry() {
  const api = createStubApi({
    'POST /auth/code': { status: 204 },
    'POST /auth/verify': buildErrorResponse(401, 'invalid_code'),
  });
  await renderApp({
    adapter: api.adapter,
    screen: ['CodeEntry', { identifier: 'mia@example.test' }],
    token: null,
  });
  return api.requests;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['004217', '004 217', 'Valid for 10 minutes: 004217.'])(
  'pasting "%s" submits the code 004217',
  async (text) => {
    const requests = await renderCodeEntry();

    fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
    await screen.findByText(/wrong or has expired/);

    expect(
      requests.map(({ config }) => JSON.parse(String(config.data)) as unknown),
    ).toEqual([{ code: '004217', identifier: 'mia@example.test' }]);
  },
);

test('a refused code is cleared', async () => {
  await renderCodeEntry();

  fireEvent.changeText(screen.getByLabelText('6-digit code'), '111111');
  await screen.findByText(/wrong or has expired/);

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('resend is unavailable for 30 seconds', async () => {
  await renderCodeEntry();

  await act(() => jest.advanceTimersByTimeAsync(29_000));

  expect(screen.getByText('Resend in 0:01')).toBeOnTheScreen();
});

test('a resend restarts the countdown', async () => {
  await renderCodeEntry();
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  fireEvent.press(screen.getByRole('button', { name: 'Resend code' }));

  expect(await screen.findByText('Resend in 0:30')).toBeOnTheScreen();
});
