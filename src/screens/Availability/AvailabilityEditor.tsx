import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState, type ReactElement } from 'react';

import {
  DateTile,
  ListCard,
  ListRow,
  NoticeBanner,
  SectionHeader,
} from '@/components';
import { useMembership } from '@/hooks/session';
import { formatDate, formatDateRange, getToday } from '@/utils';

import {
  describeException,
  listExceptions,
  type DateException,
} from './dateExceptions';
import { DaySheet } from './DaySheet';
import { DaysOffSheet } from './DaysOffSheet';
import { WeekCard } from './WeekCard';
import type { Rule, Weekday } from './weeklyRules';

interface Props {
  isEditable: boolean;
  /** Absent for the user's own availability. */
  memberId?: string;
  /** Explains that auto-staff skips a member without hours. */
  noHoursMessage: string;
  rules: readonly Rule[];
}

export function AvailabilityEditor({
  isEditable,
  memberId,
  noHoursMessage,
  rules,
}: Props): ReactElement {
  const today = getToday(useMembership().timezone);
  const [editedWeekday, setEditedWeekday] = useState<null | Weekday>(null);
  const [editedDates, setEditedDates] = useState<'new' | DateException | null>(
    null,
  );
  const exceptions = listExceptions(rules, today);
  const hasHours = rules.some(
    ({ available, date = today }) => available && date >= today,
  );

  return (
    <>
      {!hasHours && (
        <NoticeBanner
          message={noHoursMessage}
          title="No hours set yet"
          tone="caution"
        />
      )}
      <WeekCard
        onEditDay={isEditable ? setEditedWeekday : undefined}
        rules={rules}
      />

      <SectionHeader
        action={
          isEditable
            ? { label: 'Add dates', onPress: () => setEditedDates('new') }
            : undefined
        }
        title="Days off"
      />
      <ListCard>
        {exceptions.map((exception, index) => (
          <ListRow
            key={index}
            leading={<DateTile caption="month" date={exception.from} />}
            onPress={isEditable ? () => setEditedDates(exception) : undefined}
            subtitle={describeException(exception)}
            title={
              exception.from === exception.to
                ? formatDate(exception.from, undefined, 'full')
                : formatDateRange(exception)
            }
          />
        ))}
        {exceptions.length === 0 && (
          <ListRow
            icon={CalendarOff}
            subtitle={
              isEditable ? 'Add a single day or a whole trip.' : undefined
            }
            title="No days off planned"
          />
        )}
      </ListCard>

      {editedWeekday && (
        <DaySheet
          memberId={memberId}
          onClose={() => setEditedWeekday(null)}
          rules={rules}
          weekday={editedWeekday}
        />
      )}
      {editedDates && (
        <DaysOffSheet
          exception={editedDates === 'new' ? undefined : editedDates}
          memberId={memberId}
          onClose={() => setEditedDates(null)}
          rules={rules}
          today={today}
        />
      )}
    </>
  );
}
