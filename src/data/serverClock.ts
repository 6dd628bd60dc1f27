import { DateTime, Settings } from 'luxon';

/** A smaller change is network latency, and applying it would make timers jitter. */
const OFFSET_TOLERANCE_MS = 1500;

let offsetMs = 0;
const listeners = new Set<() => void>();

// DateTime.now() is the server's time everywhere in the app, whatever the phone's clock says.
Settings.now = () => Date.now() + offsetMs;

export function getServerNow(): DateTime<true> {
  return DateTime.now();
}

export function getClockOffsetMs(): number {
  return offsetMs;
}

export function setClockOffsetMs(nextOffsetMs: number): void {
  offsetMs = nextOffsetMs;
  for (const listener of listeners) {
    listener();
  }
}

/** Updates the offset from the value of an `X-Server-Time` header. */
export function recordServerTime(headerValue: unknown): void {
  if (typeof headerValue !== 'string') {
    return;
  }
  const serverTime = DateTime.fromISO(headerValue);
  const measuredOffsetMs = serverTime.toMillis() - Date.now();
  if (
    serverTime.isValid &&
    Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS
  ) {
    setClockOffsetMs(measuredOffsetMs);
  }
}

export function subscribeToClockOffset(listener: () => void): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}
