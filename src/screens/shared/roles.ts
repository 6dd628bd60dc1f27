import type { Schema } from '@/data';

export const ROLE_LABELS: Record<Schema<'Role'>, string> = {
  crew: 'Crew',
  lead: 'Team lead',
  owner: 'Owner',
};
