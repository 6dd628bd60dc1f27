import { TOPICS, type Schema, type Topic } from '@/data';

/** The query topics that show data of each event topic. */
export const DEPENDENT_TOPICS = {
  availability: ['availability', 'bookings', 'staffing'],
  bookings: [
    'attention',
    'bookings',
    'locations',
    'reports',
    'shifts',
    'staffing',
    'timesheets',
  ],
  imports: ['attention', 'imports'],
  locations: [
    'attention',
    'bookings',
    'locations',
    'reports',
    'shifts',
    'timesheets',
  ],
  members: TOPICS,
  // A change to several members' shifts reaches each of them only as their notification.
  notifications: ['notifications', 'shifts'],
  organization: ['me', 'organization', 'payroll'],
  payroll: ['attention', 'payroll', 'reports', 'timesheets'],
  shifts: [
    'attention',
    'bookings',
    'members',
    'payroll',
    'reports',
    'shifts',
    'staffing',
    'timesheets',
  ],
  staffing: ['staffing'],
  timesheets: [
    'attention',
    'members',
    'payroll',
    'reports',
    'shifts',
    'timesheets',
  ],
} as const satisfies Record<Schema<'Topic'>, readonly Topic[]>;

/** Reads an event's `data`. A null topic, or one from a newer server, concerns every query. */
export function getTopicsToRefetch(eventData: string): readonly Topic[] {
  const { topic } = JSON.parse(eventData) as Schema<'LiveEvent'>;
  return topic !== null && topic in DEPENDENT_TOPICS
    ? DEPENDENT_TOPICS[topic]
    : TOPICS;
}
