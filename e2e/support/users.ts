import { randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import type { Schema } from '@/data';
import { createTypedApi, type TypedApi } from '@/data/typedApi';

import type { DevApi } from '../../dev/DevApi';

export interface User {
  api: TypedApi;
  /** For requests that `api` cannot express. */
  http: AxiosInstance;
  identifier: string;
  server: DevApi;
  token: string;
}

export interface Member extends User {
  memberId: string;
  organizationId: string;
}

/** Tests in one worker share a database, so each user needs a new address. */
export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.test`;
}

export async function signIn(
  server: DevApi,
  identifier = createEmailAddress(),
): Promise<User> {
  const token = await server.createSessionToken(identifier);
  const http = server.createHttpClient({ Authorization: `Bearer ${token}` });
  return { api: createTypedApi(http), http, identifier, server, token };
}

/** Adds the ids of the user's only membership. */
export async function attachMembership(user: User): Promise<Member> {
  const { memberships } = await user.api.get('/me');
  const [membership] = memberships;
  if (!membership) {
    throw new Error(`${user.identifier} has no membership`);
  }
  return {
    ...user,
    memberId: membership.memberId,
    organizationId: membership.organizationId,
  };
}

/** Signs in to the demo company, which only the screenshot catalog has. */
export async function signInAs(
  server: DevApi,
  role: Schema<'Role'>,
): Promise<Member> {
  const logins = await server.readLogins();
  const login = logins.find((candidate) => candidate.role === role);
  if (!login) {
    throw new Error(`the demo company has no login with role ${role}`);
  }
  return attachMembership(await signIn(server, login.identifier));
}
