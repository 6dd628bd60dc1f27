import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type {
  ApiPath,
  Method,
  RequestOptions,
  ResponseBody,
  UrlOptions,
} from './apiTypes';

const FILE_TRANSFER_TIMEOUT_MS = 120_000;

/** The options argument may be omitted when it has no required property. */
type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

type Requester<M extends Method> = <P extends ApiPath<M>>(
  path: P,
  ...options: OptionsArgument<RequestOptions<M, P>>
) => Promise<ResponseBody<M, P>>;

export type TypedApi = { [M in Method]: Requester<M> } & {
  /** Resolves to the unparsed body of a GET request. */
  download: <P extends ApiPath<'get'>>(
    path: P,
    ...options: OptionsArgument<RequestOptions<'get', P>>
  ) => Promise<ArrayBuffer>;
  /** Posts `bytes` as the request body. */
  upload: <P extends ApiPath<'post'>>(
    path: P,
    options: UrlOptions<'post', P> & {
      bytes: ArrayBuffer;
      contentType: string;
    },
  ) => Promise<ResponseBody<'post', P>>;
};

interface UntypedOptions {
  body?: unknown;
  headers?: Record<string, string>;
  path?: Record<string, number | string>;
  query?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
}

function expandPath(
  template: string,
  parameters: UntypedOptions['path'] = {},
): string {
  return template.replaceAll(/{(\w+)}/g, (_placeholder, name: string) => {
    const value = parameters[name];
    if (value === undefined) {
      throw new Error(`path parameter ${name} of ${template} is missing`);
    }
    return encodeURIComponent(value);
  });
}

/** Wraps `client` in functions whose paths, parameters and bodies are typed by the OpenAPI schema. */
export function createTypedApi(client: AxiosInstance): TypedApi {
  async function sendRequest(
    method: Method,
    template: string,
    options: UntypedOptions = {},
    defaults: AxiosRequestConfig = {},
  ): Promise<unknown> {
    const response = await client.request<unknown>({
      data: options.body,
      headers: options.headers,
      ...defaults,
      method,
      params: options.query,
      signal: options.signal,
      timeout: options.timeoutMs ?? defaults.timeout,
      url: expandPath(template, options.path),
    });
    return response.status === 204 ? undefined : response.data;
  }

  const createRequester =
    (method: Method) => (template: string, options?: UntypedOptions) =>
      sendRequest(method, template, options);

  // Responses are not validated at run time: the server generates the schema that types them.
  return {
    delete: createRequester('delete'),
    download: (template: string, options?: UntypedOptions) =>
      sendRequest('get', template, options, {
        responseType: 'arraybuffer',
        timeout: FILE_TRANSFER_TIMEOUT_MS,
      }),
    get: createRequester('get'),
    patch: createRequester('patch'),
    post: createRequester('post'),
    put: createRequester('put'),
    upload: (
      template: string,
      options: UntypedOptions & { bytes: ArrayBuffer; contentType: string },
    ) =>
      sendRequest('post', template, options, {
        data: options.bytes,
        headers: { 'Content-Type': options.contentType },
        timeout: FILE_TRANSFER_TIMEOUT_MS,
      }),
  } as TypedApi;
}
