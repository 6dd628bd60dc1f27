import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Timer from 'lucide-react-native/icons/timer';

import type { IconComponent } from '@/components';
import { getErrorMessage, isApiError, type Schema } from '@/data';
import type { CheckInRefusal } from '@/hooks/shifts';
import type { PositionFailure } from '@/platform';
import { formatDate, formatDistance, formatTime } from '@/utils';

export interface Explanation {
  icon?: IconComponent;
  message: string;
  title: string;
}

const SETTINGS_FAILURES = [
  'approximate',
  'permission_denied',
  'services_off',
] as const;

/** True for a failure that only the phone's settings can resolve. */
export function isSettingsFailure(
  kind: string | undefined,
): kind is (typeof SETTINGS_FAILURES)[number] {
  return (
    kind !== undefined &&
    (SETTINGS_FAILURES as readonly string[]).includes(kind)
  );
}

export const LOCATING: Explanation = {
  message: 'Your position is read only when you tap. You’re never tracked.',
  title: 'Finding your position…',
};

const POSITION_FAILURES: Record<PositionFailure, Omit<Explanation, 'icon'>> = {
  approximate: {
    message:
      'An approximate location can’t show that you’re on site. Turn on precise location for Crewpin.',
    title: 'Precise location is off',
  },
  permission_denied: {
    message:
      'Crewpin needs your location to confirm that you’re on site. It’s read only when you tap, never in the background.',
    title: 'Location access is off',
  },
  services_off: {
    message: 'Turn on location for your phone, then come back and try again.',
    title: 'Location services are off',
  },
  stale: {
    message:
      'Your phone only knows where you were a while ago. Step outside or near a window, then try again.',
    title: 'Your position is out of date',
  },
  timeout: {
    message: 'Step outside or near a window, then try again.',
    title: 'Finding you took too long',
  },
  unavailable: {
    message: 'Check that airplane mode is off and Wi-Fi is on, then try again.',
    title: 'Couldn’t find your position',
  },
};

export function explainRefusal(
  refusal: CheckInRefusal,
  shift: Schema<'Shift'>,
): Explanation {
  const { name, radiusM, timezone } = shift.location;

  switch (refusal.kind) {
    case 'cancelled': {
      return {
        icon: Ban,
        message:
          'There’s nothing to check in to. Ask your lead if that looks wrong.',
        title: 'This shift was cancelled',
      };
    }
    case 'ended': {
      return {
        icon: Clock,
        message: 'If you worked it, ask your lead to add your hours.',
        title: 'This shift has ended',
      };
    }
    case 'not_pinned': {
      return {
        icon: MapPinOff,
        message: `An owner needs to place ${name} on the map. Until then, your lead can check you in.`,
        title: 'This site has no pin yet',
      };
    }
    case 'open_entry': {
      return {
        icon: Timer,
        message: 'Check out of your other shift, then check in to this one.',
        title: 'You’re still checked in',
      };
    }
    case 'outside': {
      return {
        message: `Get within ${formatDistance(radiusM)} of ${name}, then try again.`,
        title: `You are ${formatDistance(refusal.reading.distanceM)} from the site`,
      };
    }
    case 'too_early': {
      return {
        icon: Clock,
        message: `Check-in opens at ${formatTime(shift.checkInOpensAt, timezone)} on ${formatDate(shift.checkInOpensAt, timezone, 'full')}.`,
        title: 'Too early to check in',
      };
    }
    case 'too_imprecise': {
      return {
        icon: LocateOff,
        message:
          'Turn on Wi-Fi, or step outside or near a window, then try again.',
        title: 'Location too imprecise.',
      };
    }
    default: {
      return { icon: LocateOff, ...POSITION_FAILURES[refusal.kind] };
    }
  }
}

export function explainError(
  error: Error,
  action: 'check in' | 'check out',
): Explanation {
  return isApiError(error, 'offline')
    ? {
        icon: CloudOff,
        message: `You need a connection to ${action}. With no signal here, your lead can enter the time for you.`,
        title: 'You’re offline',
      }
    : {
        icon: CircleAlert,
        message: getErrorMessage(error),
        title: `Couldn’t ${action}`,
      };
}
