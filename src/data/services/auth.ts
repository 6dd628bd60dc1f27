import { api, type Schema } from '@/data';

export async function requestCode(identifier: string): Promise<void> {
  await api.post('/auth/code', { body: { identifier } });
}

/** Resolves to the session token. */
export async function verifyCode(
  body: Schema<'CodeSubmission'>,
): Promise<string> {
  const { token } = await api.post('/auth/verify', { body });
  return token;
}
