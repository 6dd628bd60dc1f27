// The server answers a repeated create with its first result. When a response is lost and the user
// edits the form before saving again, these hooks keep that edit from being dropped.
import { useRef } from 'react';

import { createId } from '@/data';

/** Returns a function that gives the previous id for the same values, and a new id for edited ones. */
export function useCreationId(): (values: object) => string {
  const previous = useRef({ id: '', json: '' });
  return (values) => {
    const json = JSON.stringify(values);
    if (json !== previous.current.json) {
      previous.current = { id: createId(), json };
    }
    return previous.current.id;
  };
}

/** Wraps `create` for a resource whose id stays fixed: a retry also sends its body to `update`. */
export function useCreateOrUpdate<
  Body extends { id?: null | string },
  Resource extends { id: string },
>(
  create: (body: Body) => Promise<Resource>,
  update: (id: string, body: NoInfer<Body>) => Promise<Resource>,
): (body: Body) => Promise<Resource> {
  const attemptedId = useRef<Body['id']>(undefined);
  return async (body) => {
    const previousId = attemptedId.current;
    attemptedId.current = body.id;
    const resource = await create(body);
    return resource.id === previousId ? update(resource.id, body) : resource;
  };
}
