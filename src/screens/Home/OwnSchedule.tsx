import { useNavigation } from '@react-navigation/native';
import type { DateTime } from 'luxon';
import type { ReactElement, ReactNode } from 'react';

import { NoticeBanner } from '@/components';
import type { Schema } from '@/data';
import { getShiftTitle } from '@/screens/shared';
import { formatDate } from '@/utils';

import { EmptySchedule } from './EmptySchedule';
import { LaterShifts } from './LaterShifts';
import { organizeSchedule } from './organizeSchedule';
import { RunningShiftCard } from './RunningShiftCard';
import { UpcomingShiftCard } from './UpcomingShiftCard';

interface Props {
  now: DateTime;
  shifts: readonly Schema<'Shift'>[];
  /** A manager's sections, which go below their current shift and above their later ones. */
  teamSections: ReactNode;
}

export function OwnSchedule({
  now,
  shifts,
  teamSections,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { forgottenShifts, laterShifts, nextShift, runningShift } =
    organizeSchedule(shifts, now);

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
      {teamSections}
      <LaterShifts now={now} shifts={laterShifts} />
      {!runningShift && !nextShift && <EmptySchedule />}
    </>
  );
}
