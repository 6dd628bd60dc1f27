import axios, { type AxiosInstance } from 'axios';

import type { Schema } from '@/data';
import { convertToApiError } from '@/data/apiError';
import { createTypedApi, type TypedApi } from '@/data/typedApi';

export interface TestLogin {
  identifier: string;
  name: string;
  role: Schema<'Role'>;
}

const CODE_PATTERN = /\b\d{6}\b/;

/** A client of the dev entry point's /dev routes, for the control panel and end-to-end tests. */
export class DevApi {
  /** The public API, without a token. */
  readonly api: TypedApi;
  private readonly http: AxiosInstance;

  constructor(readonly url: string) {
    this.http = this.createHttpClient();
    this.api = createTypedApi(this.http);
  }

  /** An axios instance that rejects with ApiError, as the app's does. */
  createHttpClient(headers: Record<string, string> = {}): AxiosInstance {
    const client = axios.create({ baseURL: this.url, headers, proxy: false });
    client.interceptors.response.use(undefined, async (error: unknown) => {
      throw await convertToApiError(error);
    });
    return client;
  }

  async readLogins(): Promise<TestLogin[]> {
    const response = await this.http.get<{ items: TestLogin[] }>('/dev/logins');
    return response.data.items;
  }

  /** The bodies of the e-mails and texts sent to `identifier`, newest first. */
  async readMessages(identifier: string): Promise<string[]> {
    const response = await this.http.get<{ items: { body: string }[] }>(
      '/dev/messages',
      {
        params: { to: identifier },
      },
    );
    return response.data.items.map((message) => message.body);
  }

  async readLatestCode(identifier: string): Promise<string> {
    const messages = await this.readMessages(identifier);
    const code = messages
      .map((body) => CODE_PATTERN.exec(body)?.[0])
      .find(Boolean);
    if (code === undefined) {
      throw new Error(`no code was sent to ${identifier}`);
    }
    return code;
  }

  /** Signs in through the code flow, and resolves to the session token. */
  async createSessionToken(identifier: string): Promise<string> {
    await this.api.post('/auth/code', { body: { identifier } });
    const code = await this.readLatestCode(identifier);
    const { token } = await this.api.post('/auth/verify', {
      body: { code, identifier },
    });
    return token;
  }

  /** The server's clock, in RFC 3339. */
  async readClock(): Promise<string> {
    const response = await this.http.get('/health');
    return String(response.headers['x-server-time']);
  }

  /** Freezes the server's clock at an RFC 3339 instant. Null returns to real time. */
  async setClock(now: null | string): Promise<void> {
    await this.http.put('/dev/clock', { now });
  }

  async runJobs(): Promise<void> {
    await this.http.post('/dev/jobs/run');
  }
}
