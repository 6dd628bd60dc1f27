import { v4 as createUuid } from 'uuid';

/**
 * Creates the `id` of a new resource. Create it once for each form, so that
 * a retry after a lost response returns the first result.
 */
export function createId(): string {
  return createUuid();
}
