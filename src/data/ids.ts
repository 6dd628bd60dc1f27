import { v4 as createUuid } from 'uuid';

/**
 * Creates the `id` of a new resource. A retry after a lost response
 * repeats it, and gets the first result.
 */
export function createId(): string {
  return createUuid();
}
