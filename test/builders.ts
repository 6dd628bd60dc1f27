import type { Schema } from '@/data';

export function buildMembership(
  fields: Partial<Schema<'Membership'>> = {},
): Schema<'Membership'> {
  return {
    billing: {
      plan: 'trial',
      trialDaysLeft: 30,
      trialEndsAt: '2027-07-12T20:50:00Z',
      trialExpired: false,
    },
    currency: 'USD',
    currencyDigits: 2,
    displayName: 'Casey Crew',
    memberId: 'member-1',
    organizationId: 'organization-1',
    organizationName: 'Test Events',
    role: 'crew',
    timezone: 'America/New_York',
    ...fields,
  };
}

export function buildMe(fields: Partial<Schema<'Me'>> = {}): Schema<'Me'> {
  return {
    id: 'user-1',
    identifiers: [],
    invites: [],
    memberships: [buildMembership()],
    notificationsEnabled: true,
    ...fields,
  };
}
