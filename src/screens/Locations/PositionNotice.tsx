import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components';
import {
  usePlatformServices,
  type PositionFailure,
  type PositionResult,
} from '@/platform';
import { formatDistance } from '@/utils';

const SETTINGS_MESSAGES: Partial<Record<PositionFailure, string>> = {
  approximate:
    'Turn on precise location for Crewpin, or place the pin on the map.',
  permission_denied:
    'Allow location access for Crewpin, or place the pin on the map.',
  services_off: 'Turn on location services, or place the pin on the map.',
};

interface Props {
  radiusM: number;
  result: PositionResult;
}

/** Explains a failed position read, or one that is too imprecise for the radius. */
export function PositionNotice({
  radiusM,
  result,
}: Props): null | ReactElement {
  const { geolocation } = usePlatformServices();

  if (result.ok) {
    const { accuracy } = result.position;
    return accuracy > radiusM / 2 ? (
      <NoticeBanner
        message={`Your position may be off by ${formatDistance(accuracy)}. Check the pin on the map.`}
        tone="caution"
      />
    ) : null;
  }

  const { failure } = result;
  const settingsMessage = SETTINGS_MESSAGES[failure];
  return (
    <NoticeBanner
      action={
        settingsMessage
          ? {
              label: 'Open settings',
              onPress: () => geolocation.openSettings(failure),
            }
          : undefined
      }
      message={
        settingsMessage ??
        'Couldn’t find your position. Try again outdoors, or place the pin on the map.'
      }
      tone="caution"
    />
  );
}
