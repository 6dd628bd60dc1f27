import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/assets/theme';
import {
  AppText,
  CardSkeleton,
  Icon,
  IconButton,
  PagedList,
  SearchField,
  SegmentedControl,
  TabScreen,
  Touchable,
  type Option,
} from '@/components';
import type { Schema } from '@/data';
import {
  useBookings,
  useBookingSummary,
  type BookingFilter,
} from '@/hooks/bookings';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ScreenProps } from '@/navigation/types';
import { TrialBanner } from '@/screens/shared';
import { formatCount, formatNumber, getToday, joinDetails } from '@/utils';

import { BookingCard } from './BookingCard';
import { BookingsEmptyState } from './BookingsEmptyState';
import { createWeekTitleFormatter } from './weekSections';

const FILTERS: Option<BookingFilter>[] = [
  { label: 'Upcoming', value: 'upcoming' },
  { label: 'Unassigned', value: 'unassigned' },
  { label: 'Past', value: 'past' },
];

export function BookingsScreen({
  navigation,
  route,
}: ScreenProps<'Bookings'>): ReactElement {
  const { role, timezone } = useMembership();
  const isReadOnly = useIsReadOnly();
  const filter = route.params?.filter ?? 'upcoming';
  // Undefined while the search field is hidden.
  const [searchText, setSearchText] = useState<string>();
  const search = useDebouncedValue(searchText?.trim() ?? '');
  const query = useBookings(filter, search);
  const summaryQuery = useBookingSummary();
  const isSearching = searchText !== undefined;
  const today = getToday(timezone);
  const formatWeekTitle = useMemo(
    () => createWeekTitleFormatter(today, timezone),
    [today, timezone],
  );

  return (
    <TabScreen
      actions={
        <>
          <IconButton
            icon={isSearching ? X : Search}
            label={isSearching ? 'Close search' : 'Search bookings'}
            onPress={() => setSearchText(isSearching ? undefined : '')}
          />
          {role === 'owner' && (
            <>
              <IconButton
                disabled={isReadOnly}
                icon={FileDown}
                label="Import bookings"
                onPress={() => navigation.navigate('BookingImport')}
              />
              <IconButton
                disabled={isReadOnly}
                icon={Plus}
                label="New booking"
                onPress={() => navigation.navigate('BookingForm')}
              />
            </>
          )}
        </>
      }
      scroll={false}
      // A blank line keeps the header's height while the summary loads.
      subtitle={summaryQuery.data ? formatSummary(summaryQuery.data) : ' '}
      title="Bookings"
      toolbar={
        <>
          {isSearching && (
            <SearchField
              autoFocus
              label="Search by client"
              onChangeText={setSearchText}
              value={searchText}
            />
          )}
          <SegmentedControl
            label="Filter"
            onChange={(nextFilter) =>
              navigation.setParams({ filter: nextFilter })
            }
            options={FILTERS}
            value={filter}
          />
        </>
      }
    >
      <PagedList
        empty={
          <BookingsEmptyState
            canAdd={role === 'owner' && !isReadOnly}
            filter={filter}
            search={search}
          />
        }
        getSectionTitle={(booking) => formatWeekTitle(booking.startsAt)}
        header={
          <>
            <TrialBanner />
            {filter === 'upcoming' && !isSearching && (
              <Touchable
                onPress={() => navigation.navigate('StandaloneShifts')}
                style={styles.link}
              >
                <Icon icon={CalendarClock} tone="accent" />
                <AppText fill tone="accent" variant="bodyStrong">
                  Shifts without a booking
                </AppText>
                <Icon icon={ChevronRight} tone="accent" />
              </Touchable>
            )}
          </>
        }
        items={query.items}
        key={filter}
        keyExtractor={(booking) => booking.id}
        layout="cards"
        onRefresh={() => Promise.all([query.refetch(), summaryQuery.refetch()])}
        query={query}
        renderItem={(booking) => <BookingCard booking={booking} />}
        skeleton={<CardSkeleton count={4} leading="tile" />}
      />
    </TabScreen>
  );
}

function formatSummary({
  unassignedCount,
  upcomingCount,
}: Schema<'BookingSummary'>): string {
  const unassignedText = formatCount(
    unassignedCount,
    'needs crew',
    'need crew',
  );
  return joinDetails(
    `${formatNumber(upcomingCount)} upcoming`,
    // No-break spaces keep the count with its words when the line wraps.
    unassignedCount > 0 && unassignedText.replaceAll(' ', '\u00A0'),
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
