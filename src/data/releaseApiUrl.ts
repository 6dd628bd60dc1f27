/** Returns the release's API address. It must be HTTPS, because requests carry the session token. */
export function parseReleaseApiUrl(value: string | undefined): string {
  if (value === undefined || !/^https:\/\/[^\s/]+/.test(value)) {
    throw new Error(
      `CREWPIN_API_URL must be an https:// address, but is "${value ?? ''}"`,
    );
  }
  return value;
}
