import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { z } from 'zod';

export type IdentifierKind = 'email' | 'phone';

/** The value of an `IdentifierField`. */
export type IdentifierInput = { kind: IdentifierKind; text: string };

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .email({ pattern: z.regexes.unicodeEmail })
  .max(MAX_EMAIL_LENGTH)
  .regex(/@.+\..+$/);

const INVALID_MESSAGES = {
  email: 'Enter an e-mail address, such as name@example.com.',
  phone:
    'Enter a phone number. For another country, start with + and its code.',
};

/**
 * Returns a lower-case e-mail address or an E.164 phone number, or null when `text` is invalid.
 * `region` (ISO 3166-1 alpha-2) applies to a number without a country code.
 */
export function normalizeIdentifier(
  { kind, text }: IdentifierInput,
  region: string,
): null | string {
  if (kind === 'email') {
    return emailSchema.safeParse(text.trim().toLowerCase()).data ?? null;
  }
  const phoneNumber = parsePhoneNumberFromString(
    text,
    isSupportedCountry(region) ? region : undefined,
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Builds the schema of an `IdentifierField`, whose output is the normalized identifier. */
export function buildIdentifierSchema(
  region: string,
): z.ZodType<string, IdentifierInput> {
  return z.custom<IdentifierInput>().transform((input, context) => {
    const identifier = normalizeIdentifier(input, region);
    if (identifier === null) {
      context.addIssue(INVALID_MESSAGES[input.kind]);
    }
    return identifier ?? '';
  });
}

export function getIdentifierKind(identifier: string): IdentifierKind {
  return identifier.includes('@') ? 'email' : 'phone';
}

/** Groups the digits of an E.164 number, as in "+1 212 555 0142". An e-mail address is unchanged. */
export function formatIdentifier(identifier: string): string {
  if (getIdentifierKind(identifier) === 'email') {
    return identifier;
  }
  return (
    parsePhoneNumberFromString(identifier)?.formatInternational() ?? identifier
  );
}
