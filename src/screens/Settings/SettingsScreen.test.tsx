import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schema } from '@/data';

import { buildMe, buildMembership } from '../../../test/builders';
import { FakeBillingService } from '../../../test/FakeBillingService';
import { renderApp } from '../../../test/renderApp';
import {
  buildErrorResponse,
  createStubApi,
  type StubResponse,
} from '../../../test/stubApi';

const TRIAL_BANNER = /^Your trial/;

async function renderSettings(
  billingService: FakeBillingService,
  role: Schema<'Role'> = 'owner',
) {
  const billing = await billingService.getStatus();
  const { adapter } = createStubApi({
    'GET /billing/status': { data: billing },
    'GET /me': {
      data: buildMe({ memberships: [buildMembership({ billing, role })] }),
    },
  });
  await renderApp({ adapter, screen: ['Settings'] });
  await screen.findByText('Sign out');
}

async function turnNotificationsOn(response: StubResponse) {
  const { adapter, requests } = createStubApi({
    'GET /me': { data: buildMe({ notificationsEnabled: false }) },
    'PATCH /me': response,
  });
  await renderApp({
    adapter,
    device: { notificationsDenied: true },
    screen: ['Settings'],
  });
  fireEvent.press(await screen.findByRole('switch'));
  await waitFor(() =>
    expect(requests.map(({ route }) => route)).toContain('PATCH /me'),
  );
  return requests;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a trial with 8 days left shows its days and no banner', async () => {
  await renderSettings(new FakeBillingService(8));

  expect(screen.getByText('8 trial days left')).toBeOnTheScreen();
  expect(screen.queryByText(TRIAL_BANNER)).toBeNull();
});

test('a trial with 7 days left shows the notice', async () => {
  await renderSettings(new FakeBillingService(7));

  expect(screen.getByText(TRIAL_BANNER)).toHaveTextContent(
    'Your trial ends in 7 days',
  );
});

test('an expired trial shows the read-only message to an owner', async () => {
  await renderSettings(new FakeBillingService(0));

  expect(screen.getByText(TRIAL_BANNER)).toHaveTextContent(
    'Your trial has ended',
  );
});

test('an expired trial shows no banner to a lead', async () => {
  await renderSettings(new FakeBillingService(0), 'lead');

  expect(screen.queryByText(TRIAL_BANNER)).toBeNull();
});

test('a paid plan replaces the trial status', async () => {
  const billingService = new FakeBillingService(0);
  await billingService.purchasePlan();

  await renderSettings(billingService);

  expect(screen.getByText('Plan active')).toBeOnTheScreen();
  expect(screen.queryByText(TRIAL_BANNER)).toBeNull();
});

test('a null push token leaves notifications on', async () => {
  const requests = await turnNotificationsOn({ data: buildMe() });

  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
  expect(requests.map(({ route }) => route)).not.toContain('POST /me/devices');
});

test('a failed save restores the notifications switch', async () => {
  await turnNotificationsOn(buildErrorResponse(500, 'internal_error'));

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
});
