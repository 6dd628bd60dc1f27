import { formatCount, formatDistance } from '@/utils';

import { isApiError, type ApiError, type ApiErrorCode } from './apiError';

const GENERIC_MESSAGE = 'Something went wrong. Try again in a moment.';

const MESSAGES: Record<ApiErrorCode, string> = {
  already_member: 'This person is already on the team.',
  check_out_at_required: 'Enter the time you finished.',
  entry_overlap: 'These times overlap other hours this person worked.',
  forbidden: 'Your role doesn’t allow this. Ask an owner.',
  identifier_in_use:
    'Another account already uses this e-mail or phone number.',
  internal_error: GENERIC_MESSAGE,
  invalid_code:
    'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_state: 'This has changed since you opened it. Refresh and try again.',
  last_owner:
    'An organization needs an owner. Make someone else an owner first.',
  location_in_use:
    'This location has upcoming work. Move or cancel that first.',
  location_name_in_use: 'Another location already has this name.',
  location_not_pinned:
    'This location has no pin yet. An owner needs to place it.',
  location_too_imprecise: 'Location too imprecise.',
  method_not_allowed: GENERIC_MESSAGE,
  not_found: 'This was removed, or you no longer have access to it.',
  note_required: 'Add a note to explain.',
  offline: 'You’re offline. Connect and try again.',
  open_entry_exists:
    'Another shift is still checked in. Check out of it first.',
  outside_check_in_window:
    'Check-in is open from 30 minutes before the shift until it ends.',
  outside_geofence: 'You are too far from the site.',
  pay_period_has_open_entries:
    'Someone hasn’t checked out in this period. Add their end time first.',
  pay_period_locked: 'Pay period locked.',
  payload_too_large: 'That’s too large to send. Split it into smaller parts.',
  rate_limited: 'Too many tries. Wait a moment and try again.',
  service_unavailable: 'Crewpin is busy right now. Try again in a moment.',
  shift_overlap: 'This person already has a shift at that time.',
  sms_unavailable: 'Text messages aren’t available. Use an e-mail address.',
  timeout: 'Crewpin is taking too long to answer. Try again.',
  trial_expired: 'Your free trial has ended. Upgrade to make changes.',
  unauthenticated: 'You’ve been signed out. Sign in again.',
  unreachable: 'Can’t reach Crewpin. Check your connection and try again.',
  validation_failed: 'Some details aren’t valid. Check them and try again.',
  version_conflict: 'Someone else just changed this. Refresh and try again.',
};

function formatWait(seconds: number): string {
  if (seconds < 60) {
    return formatCount(seconds, 'second');
  }
  return seconds < 3600
    ? formatCount(Math.ceil(seconds / 60), 'minute')
    : formatCount(Math.ceil(seconds / 3600), 'hour');
}

function getDetailedMessage({
  code,
  details,
  retryAfterSeconds,
}: ApiError): string | undefined {
  if (code === 'outside_geofence' && typeof details.distanceM === 'number') {
    return `You are ${formatDistance(details.distanceM)} from the site.`;
  }
  if (code === 'rate_limited' && retryAfterSeconds !== undefined) {
    return `Too many tries. Try again in ${formatWait(retryAfterSeconds)}.`;
  }
  return undefined;
}

/** Describes any failure in the user's words. The API's own messages are technical and never shown. */
export function getErrorMessage(error: unknown): string {
  // A newer server may send a code that this version of the app lacks.
  return isApiError(error) && error.code in MESSAGES
    ? (getDetailedMessage(error) ?? MESSAGES[error.code])
    : GENERIC_MESSAGE;
}
