import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { Button, Card, IconTextRow, StackScreen } from '@/components';
import { useCheckIn, useShift, type CheckInRefusal } from '@/hooks/shifts';
import { useLocationGrant } from '@/hooks/useLocationGrant';
import type { ScreenProps } from '@/navigation/types';
import { usePlatformServices } from '@/platform';
import { CallButton, formatVenue } from '@/screens/shared';
import { formatDistance } from '@/utils';

import {
  explainError,
  explainRefusal,
  isSettingsFailure,
  LOCATING,
  type Explanation,
} from './explanations';
import { Headline } from './Headline';
import { Radar } from './Radar';

const READY: Explanation = {
  message: 'Your position is read once, when you tap Check in.',
  title: 'Ready to check in',
};

/** Attempts the check-in as it opens, so that the tap that led here is the only one. */
export function CheckInScreen({
  navigation,
  route,
}: ScreenProps<'CheckIn'>): ReactElement {
  const { shiftId } = route.params;
  const { geolocation } = usePlatformServices();
  const { data: shift } = useShift(shiftId);
  const { data: outcome, error, mutate } = useCheckIn(shiftId);
  // The user has resolved the refusal elsewhere, and the next attempt waits for their tap.
  const [isReady, setIsReady] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);

  const refusal =
    isReady || outcome?.kind === 'checked_in' ? undefined : outcome;
  const reading = refusal && 'reading' in refusal ? refusal.reading : undefined;
  const isLocating = !isReady && !refusal && !error;
  const isCheckedIn = outcome?.kind === 'checked_in';

  useEffect(() => mutate(), [mutate]);
  useEffect(() => {
    if (isCheckedIn) {
      navigation.replace('OnShift', { shiftId });
    }
  }, [isCheckedIn, navigation, shiftId]);
  useLocationGrant(isSettingsFailure(refusal?.kind), markReady);

  function retryCheckIn(): void {
    setIsReady(false);
    mutate();
  }

  function getExplanation(): Explanation {
    if (error) {
      return explainError(error, 'check in');
    }
    if (refusal && shift) {
      return explainRefusal(refusal, shift);
    }
    return isReady ? READY : LOCATING;
  }

  function renderNextStep(current: CheckInRefusal | undefined): ReactElement {
    const kind = current?.kind;
    if (isReady) {
      return (
        <Button icon={LocateFixed} label="Check in" onPress={retryCheckIn} />
      );
    }
    if (isSettingsFailure(kind)) {
      return (
        <>
          <Button
            icon={Settings}
            label="Open settings"
            onPress={() => geolocation.openSettings(kind)}
          />
          {kind === 'services_off' && (
            <Button
              icon={RefreshCw}
              label="Try again"
              onPress={retryCheckIn}
              variant="secondary"
            />
          )}
        </>
      );
    }
    if (current?.kind === 'open_entry') {
      return (
        <Button
          icon={LogOut}
          label="Check out of that shift"
          onPress={() =>
            navigation.replace('CheckOut', { shiftId: current.openShiftId })
          }
        />
      );
    }
    if (kind === 'cancelled' || kind === 'ended') {
      return <Button label="Close" onPress={() => navigation.goBack()} />;
    }
    return (
      <Button
        busy={isLocating}
        icon={RefreshCw}
        label={isLocating ? 'Checking in' : 'Try again'}
        onPress={retryCheckIn}
      />
    );
  }

  const { icon, message, title } = getExplanation();
  return (
    <StackScreen
      footer={
        <>
          {renderNextStep(refusal)}
          {shift?.lead && !isLocating && (
            <CallButton label="Call your lead" phone={shift.lead.phone} />
          )}
        </>
      }
      title="Check in"
    >
      <Radar
        icon={icon}
        isSearching={isLocating}
        radiusM={
          shift?.location.lat === null ? undefined : shift?.location.radiusM
        }
        reading={reading}
      />
      <Headline message={message} title={title} />
      {shift && (
        <Card>
          <IconTextRow icon={MapPin} text={formatVenue(shift.location)} />
          {reading && (
            <IconTextRow
              icon={Crosshair}
              text={`Position accurate to ${formatDistance(reading.position.accuracy)}`}
            />
          )}
        </Card>
      )}
    </StackScreen>
  );
}
