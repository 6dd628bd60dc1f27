import { z } from 'zod';

/** The server's limit for the name of a person or an organization. */
export const MAX_NAME_LENGTH = 120;

/** The server's limit for a note or a reason. */
export const MAX_NOTE_LENGTH = 2000;

export function buildNameSchema(requiredMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);
}
