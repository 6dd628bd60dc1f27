import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import {
  AppText,
  Card,
  Column,
  IconTextRow,
  Row,
  Touchable,
} from '@/components';
import type { ShiftWithEntry } from '@/hooks/shifts';
import {
  CheckOutButton,
  formatVenue,
  getShiftTitle,
  ShiftStatusChip,
  ShiftTimer,
  TimeProgressBar,
} from '@/screens/shared';
import { formatTime } from '@/utils';

export function RunningShiftCard({
  shift,
}: {
  shift: ShiftWithEntry;
}): ReactElement {
  const navigation = useNavigation();
  const { endsAt, id, location, startsAt, timeEntry } = shift;

  return (
    <Card testID="running-shift">
      <Touchable
        accessibilityHint="Opens the timer"
        onPress={() => navigation.navigate('OnShift', { shiftId: id })}
      >
        <Column>
          <Row gap="sm" justify="space-between" wrap>
            <AppText tone="muted" variant="overline">
              On shift
            </AppText>
            <ShiftStatusChip shift={shift} />
          </Row>
          <Column gap="none">
            <AppText numberOfLines={2} variant="section">
              {getShiftTitle(shift)}
            </AppText>
            <ShiftTimer checkInAt={timeEntry.checkInAt} />
          </Column>
          <Column gap="sm">
            <TimeProgressBar
              endsAt={endsAt}
              label="Shift progress"
              startsAt={startsAt}
              tone="positive"
            />
            <Row justify="space-between">
              <AppText
                tone="muted"
                variant="caption"
              >{`In at ${formatTime(timeEntry.checkInAt, location.timezone)}`}</AppText>
              <AppText
                tone="muted"
                variant="caption"
              >{`Ends ${formatTime(endsAt, location.timezone)}`}</AppText>
            </Row>
          </Column>
          <IconTextRow icon={MapPin} text={formatVenue(location)} />
        </Column>
      </Touchable>
      <CheckOutButton shift={shift} />
    </Card>
  );
}
