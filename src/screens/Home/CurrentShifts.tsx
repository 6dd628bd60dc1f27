import { useNavigation } from '@react-navigation/native';
import type { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components';
import { getShiftTitle } from '@/screens/shared';
import { formatDate } from '@/utils';

import type { Schedule } from './organizeSchedule';
import { RunningShiftCard } from './RunningShiftCard';
import { UpcomingShiftCard } from './UpcomingShiftCard';

interface Props {
  now: DateTime;
  schedule: Schedule;
}

/** The shifts that need an action: forgotten check-outs, the running shift and the next one. */
export function CurrentShifts({ now, schedule }: Props): ReactElement {
  const navigation = useNavigation();
  const { forgottenShifts, nextShift, runningShift } = schedule;

  return (
    <>
      {forgottenShifts.map((shift) => (
        <NoticeBanner
          action={{
            label: 'Enter the time you left',
            onPress: () =>
              navigation.navigate('CheckOut', { shiftId: shift.id }),
          }}
          key={shift.id}
          message={`${getShiftTitle(shift)} on ${formatDate(shift.startsAt, shift.location.timezone, 'monthDay')} can’t be paid until it has an end time.`}
          title="You didn’t check out"
          tone="caution"
        />
      ))}
      {runningShift && <RunningShiftCard shift={runningShift} />}
      {nextShift && (
        <UpcomingShiftCard key={nextShift.id} now={now} shift={nextShift} />
      )}
    </>
  );
}
