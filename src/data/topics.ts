import type { QueryClient } from '@tanstack/react-query';

/** The first element of every query key. Mutations and live events invalidate by topic. */
export const TOPICS = [
  'attention',
  'availability',
  'bookings',
  'imports',
  'locations',
  'me',
  'members',
  'notifications',
  'organization',
  'payroll',
  'reports',
  'shifts',
  'staffing',
  'timesheets',
] as const;

export type Topic = (typeof TOPICS)[number];

export async function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly Topic[],
): Promise<void> {
  await Promise.all(
    topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })),
  );
}
