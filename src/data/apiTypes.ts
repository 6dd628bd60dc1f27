import type { components, paths } from './schema';

export type Schema<Name extends keyof components['schemas']> =
  components['schemas'][Name];

export type Method = 'delete' | 'get' | 'patch' | 'post' | 'put';

/** The paths that have an operation for method `M`. */
export type ApiPath<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> = NonNullable<
  paths[P][M]
>;

type JsonContent<T> = T extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

type SuccessResponse<Responses> = Responses[(200 | 201 | 202 | 204) &
  keyof Responses];

export type ResponseBody<M extends Method, P extends keyof paths> = JsonContent<
  SuccessResponse<Operation<M, P>['responses']>
>;

export type RequestBody<M extends Method, P extends keyof paths> = JsonContent<
  Operation<M, P>['requestBody']
>;

export type QueryParameters<
  M extends Method,
  P extends keyof paths,
> = NonNullable<Operation<M, P>['parameters']['query']>;

/** `path` and `query`, each required when the operation requires it. */
export type UrlOptions<M extends Method, P extends keyof paths> = Pick<
  Operation<M, P>['parameters'],
  'path' | 'query'
> & {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
};

export type RequestOptions<
  M extends Method,
  P extends keyof paths,
> = UrlOptions<M, P> &
  (undefined extends RequestBody<M, P>
    ? { body?: RequestBody<M, P> }
    : { body: RequestBody<M, P> });

export interface Page<Item> {
  items: Item[];
  nextCursor?: null | string;
}
