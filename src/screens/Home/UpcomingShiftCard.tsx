import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import {
  AppText,
  Button,
  Card,
  Column,
  NameHeading,
  Row,
  StatusChip,
  Touchable,
} from '@/components';
import type { Schema } from '@/data';
import { hasCheckInOpened, needsConfirmation } from '@/hooks/shifts';
import {
  getShiftTitle,
  ShiftFacts,
  ShiftResponseButtons,
} from '@/screens/shared';
import { formatDuration, getMinutesBetween, toIsoInstant } from '@/utils';

/** From this long before the start, the chip counts down. */
const COUNTDOWN_MINUTES = 180;

interface Props {
  now: DateTime;
  shift: Schema<'Shift'>;
}

export function UpcomingShiftCard({ now, shift }: Props): ReactElement {
  const navigation = useNavigation();
  const isCheckInOpen = hasCheckInOpened(shift, now);

  return (
    <Card testID="next-shift">
      <Touchable
        accessibilityHint="Opens the shift’s details"
        onPress={() =>
          navigation.navigate('ShiftDetail', { shiftId: shift.id })
        }
      >
        <Column>
          <Row gap="sm" justify="space-between" wrap>
            <AppText tone="muted" variant="overline">
              Next shift
            </AppText>
            <StartChip now={now} shift={shift} />
          </Row>
          <NameHeading name={getShiftTitle(shift)} numberOfLines={3} />
          <ShiftFacts maxNoteLines={2} shift={shift} />
        </Column>
      </Touchable>
      <Column gap="sm">
        {needsConfirmation(shift, now) && (
          <ShiftResponseButtons isPrimary={!isCheckInOpen} shift={shift} />
        )}
        <Button
          icon={LocateFixed}
          label="Check in"
          onPress={() => navigation.navigate('CheckIn', { shiftId: shift.id })}
          variant={isCheckInOpen ? 'primary' : 'secondary'}
        />
      </Column>
    </Card>
  );
}

function StartChip({ now, shift }: Props): ReactElement {
  const minutes = getMinutesBetween(toIsoInstant(now), shift.startsAt);

  if (minutes < 0) {
    return (
      <StatusChip
        icon={ClockAlert}
        label={`Started ${formatDuration(-minutes)} ago`}
        tone="caution"
      />
    );
  }
  if (minutes <= COUNTDOWN_MINUTES) {
    const label =
      minutes === 0 ? 'Starts now' : `Starts in ${formatDuration(minutes)}`;
    return <StatusChip icon={Clock} label={label} tone="accent" />;
  }
  return shift.confirmedAt ? (
    <StatusChip icon={Check} label="Confirmed" tone="positive" />
  ) : (
    <StatusChip icon={Clock} label="Not confirmed" tone="caution" />
  );
}
