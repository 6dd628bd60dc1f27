/** The generic states of each screen whose own area does not capture them. */
import type { ScreenTarget } from '@/navigation/types';

import {
  captureScreen,
  checkIn,
  expect,
  getTimeAfter,
  getVisibleText,
  setOffline,
  test,
  type PathMatcher,
} from '../support';
import { createEventNight, LONG_NAMES } from './eventNight';

type EventNight = Awaited<ReturnType<typeof createEventNight>>;

interface ScreenStates {
  getScreen: (eventNight: EventNight) => ScreenTarget;
  name: string;
  /** The request that the screen cannot render without. */
  path: PathMatcher;
  role?: 'crew';
  states: ('error' | 'loading' | 'offline' | 'read-only')[];
}

const AFTER_TRIAL = getTimeAfter(31 * 24 * 60);
const BOOKING_PATH = /^\/bookings\/[\da-f-]{36}$/;
/** A shift that the board or a list has loaded renders from the cache. */
const SHIFT_PATH = /^\/(board|shifts)/;

const SCREENS: ScreenStates[] = [
  {
    getScreen: () => ['Home'],
    name: 'home',
    path: '/shifts',
    states: ['read-only'],
  },
  {
    getScreen: ({ booking }) => ['BookingDetail', { bookingId: booking.id }],
    name: 'booking',
    path: BOOKING_PATH,
    states: ['error', 'offline'],
  },
  {
    getScreen: ({ booking }) => ['BookingForm', { bookingId: booking.id }],
    name: 'booking-form',
    path: BOOKING_PATH,
    states: ['loading', 'error', 'read-only'],
  },
  {
    getScreen: ({ booking }) => ['CrewPicker', { bookingId: booking.id }],
    name: 'crew-picker',
    path: '/crew-options',
    states: ['offline', 'read-only'],
  },
  {
    getScreen: ({ shift }) => ['ShiftDetail', { shiftId: shift.id }],
    name: 'shift',
    path: SHIFT_PATH,
    states: ['loading', 'error', 'offline', 'read-only'],
  },
  {
    getScreen: ({ shift }) => ['ShiftForm', { shiftId: shift.id }],
    name: 'shift-form',
    path: SHIFT_PATH,
    states: ['loading', 'error', 'read-only'],
  },
  {
    getScreen: () => ['StandaloneShifts'],
    name: 'standalone-shifts',
    path: '/shifts/standalone',
    states: ['loading', 'error', 'offline', 'read-only'],
  },
  {
    getScreen: ({ shift }) => ['OnShift', { shiftId: shift.id }],
    name: 'on-shift',
    path: SHIFT_PATH,
    role: 'crew',
    states: ['loading', 'error', 'offline'],
  },
  {
    getScreen: ({ location }) => ['LocationForm', { locationId: location.id }],
    name: 'location-form',
    path: /^\/locations/,
    states: ['loading', 'error'],
  },
  {
    getScreen: ({ shift }) => ['CheckOut', { shiftId: shift.id }],
    name: 'check-out',
    path: /\/check-out$/,
    role: 'crew',
    states: ['error'],
  },
  {
    getScreen: () => ['PaySchedule'],
    name: 'pay-schedule',
    path: '/organization',
    states: ['offline'],
  },
  {
    getScreen: () => ['Crew'],
    name: 'crew',
    path: '/members',
    states: ['read-only'],
  },
  {
    getScreen: () => ['InviteMember'],
    name: 'invite',
    path: '/members',
    states: ['read-only'],
  },
  {
    getScreen: ({ crew }) => ['MemberDetail', { memberId: crew.memberId }],
    name: 'member',
    path: /^\/members\//,
    states: ['loading', 'error', 'offline'],
  },
  {
    getScreen: ({ crew }) => [
      'MemberAvailability',
      { memberId: crew.memberId },
    ],
    name: 'member-availability',
    path: /\/availability$/,
    states: ['loading', 'error', 'offline'],
  },
  {
    getScreen: ({ crew }) => ['Reliability', { memberId: crew.memberId }],
    name: 'reliability',
    path: /\/reliability$/,
    states: ['offline'],
  },
  {
    getScreen: ({ shift }) => ['TimesheetDetail', { shiftId: shift.id }],
    name: 'timesheet',
    path: /^\/timesheets\//,
    states: ['offline', 'read-only'],
  },
  {
    getScreen: () => ['Hours'],
    name: 'hours',
    path: '/hours',
    role: 'crew',
    states: ['offline'],
  },
  {
    getScreen: () => ['Profile'],
    name: 'profile',
    path: '/me',
    role: 'crew',
    states: ['offline'],
  },
  {
    getScreen: () => ['CalendarFeed'],
    name: 'calendar',
    path: '/calendar-feed',
    role: 'crew',
    states: ['loading', 'error', 'offline'],
  },
  {
    getScreen: () => ['OrganizationSettings'],
    name: 'organization',
    path: '/organization',
    states: ['loading', 'error', 'offline', 'read-only'],
  },
];

for (const { getScreen, name, path, role, states } of SCREENS) {
  for (const state of states) {
    test(`${name}, ${state}`, async ({ openApp, server }) => {
      const eventNight = await createEventNight(server, LONG_NAMES);
      await checkIn(eventNight.crew, eventNight.shift);
      if (state === 'read-only') {
        await server.setClock(AFTER_TRIAL);
      }
      const page = await openApp(eventNight[role ?? 'owner'], {
        failingPaths: state === 'error' ? [path] : [],
        heldPaths: state === 'loading' ? [path] : [],
        screen: getScreen(eventNight),
      });
      const skeleton = page.getByLabel('Loading').filter({ visible: true });
      if (state !== 'loading') {
        await expect(skeleton).toHaveCount(0);
      }
      if (state === 'offline') {
        await setOffline(page);
      }

      const indicators = {
        error: getVisibleText(page, /^(Retry|Try again)$/),
        loading: skeleton,
        offline: getVisibleText(page, 'Last updated'),
        'read-only': getVisibleText(page, 'Your trial has ended'),
      };
      await expect(indicators[state].last()).toBeVisible();
      await captureScreen(page, `${name}-${state}`);
    });
  }
}
