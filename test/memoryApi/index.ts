import type { InternalAxiosRequestConfig } from 'axios';

import type { QueryParameters, Schema } from '@/data';

import { buildMe, buildMembership } from '../builders';
import {
  buildErrorResponse,
  createAdapter,
  formatRoute,
  type StubResponse,
} from '../stubApi';
import { checkIn, checkOut, runJobs } from './attendance';
import { importBookings } from './imports';
import { exportTimesheets, lockPayPeriod } from './payroll';
import { getBoard, listOwnShifts } from './schedule';
import { generateProposals } from './staffing';
import {
  addMinutes,
  Refusal,
  Store,
  type Shift,
  type StoredMember,
} from './store';

interface Request {
  body: unknown;
  caller: StoredMember;
  id: string;
  query: unknown;
  store: Store;
}

const ROLES: Schema<'Role'>[] = ['crew', 'lead', 'owner'];
const ID_PATTERN = /(?<=\/(?:payperiods|shifts)\/)[^/]+/;

/** The minimum role and the handler of each route that takes a session token. */
const ROUTES: Record<string, [Schema<'Role'>, (request: Request) => unknown]> =
  {
    'GET /board': ['lead', ({ store }) => getBoard(store)],
    'GET /me': [
      'crew',
      ({ caller: { displayName, id, role } }) =>
        buildMe({
          id,
          memberships: [buildMembership({ displayName, memberId: id, role })],
        }),
    ],
    'GET /shifts': [
      'crew',
      ({ caller, query, store }) =>
        listOwnShifts(
          store,
          caller,
          query as QueryParameters<'get', '/shifts'>,
        ),
    ],
    'GET /shifts/{id}': [
      'crew',
      (request) => findShift(request, request.caller.role !== 'crew'),
    ],
    'GET /timesheets.csv': [
      'lead',
      ({ query, store }) =>
        exportTimesheets(
          store,
          query as QueryParameters<'get', '/timesheets.csv'>,
        ),
    ],
    'POST /payperiods/{id}/lock': [
      'owner',
      ({ id, store }) => lockPayPeriod(store, id),
    ],
    'POST /shifts/{id}/check-in': [
      'crew',
      (request) =>
        checkIn(
          request.store,
          findShift(request),
          request.body as Schema<'CheckInRequest'>,
        ),
    ],
    'POST /shifts/{id}/check-out': [
      'crew',
      (request) =>
        checkOut(
          request.store,
          findShift(request),
          request.body as Schema<'CheckOutRequest'>,
        ),
    ],
    'POST /staff/proposals': [
      'owner',
      ({ body, store }) =>
        generateProposals(store, body as Schema<'MonthRequest'>),
    ],
  };

function findShift(
  { caller, id, store }: Request,
  includesOthers = false,
): Shift {
  const shift = store.shifts.find((candidate) => candidate.id === id);
  if (!shift || (!includesOthers && shift.memberId !== caller.id)) {
    throw new Refusal(404, 'not_found');
  }
  return shift;
}

function routeRequest(
  store: Store,
  config: InternalAxiosRequestConfig,
): unknown {
  const route = formatRoute(config);
  const token = String(config.headers.Authorization).replace('Bearer ', '');
  const body: unknown =
    typeof config.data === 'string' ? JSON.parse(config.data) : {};

  if (route === 'POST /import/bookings' && token === store.importKey) {
    return importBookings(store, body as Schema<'ImportRecords'>);
  }
  const caller = store.members.find((member) => member.token === token);
  if (!caller || route === 'POST /import/bookings') {
    throw new Refusal(401, 'unauthenticated');
  }
  const [role, handleRequest] = ROUTES[route.replace(ID_PATTERN, '{id}')] ?? [];
  if (!role || !handleRequest) {
    throw new Refusal(404, 'not_found');
  }
  if (ROLES.indexOf(caller.role) < ROLES.indexOf(role)) {
    throw new Refusal(403, 'forbidden');
  }
  const id = ID_PATTERN.exec(route)?.[0] ?? '';
  return handleRequest({ body, caller, id, query: config.params, store });
}

function respond(
  store: Store,
  config: InternalAxiosRequestConfig,
): StubResponse {
  const headers = { 'x-server-time': store.now };
  try {
    const data = routeRequest(store, config);
    // Axios parses the text, so that no response shares an object with the store.
    return {
      data: typeof data === 'string' ? data : JSON.stringify(data),
      headers,
    };
  } catch (error) {
    if (error instanceof Refusal) {
      return {
        ...buildErrorResponse(error.status, error.code, error.details),
        headers,
      };
    }
    throw error;
  }
}

/**
 * The in-memory API, as an axios adapter. It starts on a Saturday at 4:50 PM in New York, with an
 * owner, and one crew member whose four-hour shift starts in 10 minutes.
 * e2e/contract.spec.ts holds it to the server's behavior.
 */
export function createMemoryApi() {
  const store = new Store('2027-06-12T20:50:00Z');
  const owner = store.addMember('Olivia Owner', {
    phone: '+12125550142',
    role: 'owner',
  });
  const crew = store.addMember('Casey Crew');
  const location = store.addLocation();
  const booking = store.addBooking({
    endsAt: addMinutes(store.now, 250),
    location,
    startsAt: addMinutes(store.now, 10),
  });
  const shift = store.addShift(booking, crew);
  const payPeriod = {
    endDate: '2027-06-20',
    id: store.createId(),
    locked: false,
    startDate: '2027-06-07',
  };
  store.payPeriods.push(payPeriod);

  /** Moves the frozen clock, and runs the periodic jobs. */
  function advanceClock(minutes: number): void {
    store.now = addMinutes(store.now, minutes);
    runJobs(store);
  }

  const adapter = createAdapter((config) => respond(store, config));
  return {
    adapter,
    advanceClock,
    booking,
    crew,
    location,
    owner,
    payPeriod,
    shift,
    store,
  };
}

export type MemoryApi = ReturnType<typeof createMemoryApi>;
