import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import UserX from 'lucide-react-native/icons/user-x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/assets/theme';
import {
  AppText,
  AvatarStack,
  Card,
  Column,
  DateTile,
  EmptySeat,
  Row,
  StatusChip,
  Touchable,
} from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import {
  formatCount,
  formatDate,
  formatMoney,
  formatTimeRange,
  joinDetails,
} from '@/utils';

import {
  countNoShows,
  countOpenSeats,
  countUnconfirmed,
  isActive,
} from './bookingState';
import { SeatsChip } from './SeatsChip';

/** Below this window width, fewer avatars leave room for the chips beside them. */
const MIN_WIDTH_FOR_ALL_AVATARS = 370;
/** With less width than this for the client's name, the price moves below it. */
const MIN_NAME_WIDTH = 120;

export const BookingCard = memo(function BookingCard({
  booking,
}: {
  booking: Schema<'Booking'>;
}): ReactElement {
  const navigation = useNavigation();
  const membership = useMembership();
  const { fontScale, width } = useWindowDimensions();
  const isNarrow = width < MIN_WIDTH_FOR_ALL_AVATARS;
  const {
    clientName,
    crew,
    endsAt,
    id,
    locationId,
    locationName,
    startsAt,
    timezone,
  } = booking;
  const isCancelled = booking.status === 'cancelled';
  const details = joinDetails(
    formatTimeRange(startsAt, endsAt, timezone, { compact: true }),
    locationName,
  );
  const price = formatMoney(booking.priceMinor, membership);
  const names = crew
    .filter(({ status }) => status !== 'no_show')
    .map(({ displayName }) => displayName);
  const unconfirmedCount = countUnconfirmed(booking);
  const needsPin = !booking.locationPinned && isActive(booking);
  const noShowCount = countNoShows(booking);
  const openDetail = (): void =>
    navigation.navigate('BookingDetail', { bookingId: id });

  // The whole card takes a tap. Screen readers get the heading and "Place pin" as separate buttons.
  return (
    <Touchable
      accessible={false}
      focusable={false}
      onPress={openDetail}
      role="none"
      testID="booking-card"
    >
      <Card>
        <Touchable
          aria-label={[
            clientName,
            formatDate(startsAt, timezone, 'full'),
            details,
            price,
          ].join(', ')}
          onPress={openDetail}
        >
          <Row>
            <DateTile date={startsAt} timeZone={timezone} />
            <Column fill gap="xs">
              <Row align="flex-start" gap="none" style={styles.heading} wrap>
                <AppText
                  numberOfLines={2}
                  style={[
                    styles.clientName,
                    { flexBasis: MIN_NAME_WIDTH * fontScale },
                  ]}
                  tone={isCancelled ? 'muted' : 'default'}
                  variant="heading"
                >
                  {clientName}
                </AppText>
                <AppText
                  style={isCancelled && styles.cancelledPrice}
                  tone={isCancelled ? 'muted' : 'default'}
                  variant="figure"
                >
                  {price}
                </AppText>
              </Row>
              <AppText numberOfLines={2} tone="muted" variant="caption">
                {details}
              </AppText>
            </Column>
          </Row>
        </Touchable>
        <Row gap="sm" justify="space-between" wrap>
          {names.length > 0 && (
            <AvatarStack maxCount={isNarrow ? 3 : 4} names={names} />
          )}
          {names.length === 0 && countOpenSeats(booking) > 0 && <EmptySeat />}
          <SeatsChip booking={booking} />
          {(needsPin || noShowCount > 0 || unconfirmedCount > 0) && (
            <Row gap="sm" style={styles.issues} wrap>
              {needsPin && (
                <Touchable
                  aria-label={`Place pin for ${locationName}`}
                  onPress={() =>
                    navigation.navigate('LocationForm', { locationId })
                  }
                  style={styles.chipTarget}
                >
                  <StatusChip
                    icon={MapPinOff}
                    label="Place pin"
                    tone="negative"
                  />
                </Touchable>
              )}
              {noShowCount > 0 && (
                <StatusChip
                  icon={UserX}
                  label={formatCount(noShowCount, 'no-show')}
                  tone="negative"
                />
              )}
              {unconfirmedCount > 0 && (
                <StatusChip
                  icon={Clock}
                  label={`${unconfirmedCount} unconfirmed`}
                  tone="muted"
                />
              )}
            </Row>
          )}
        </Row>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cancelledPrice: { textDecorationLine: 'line-through' },
  // A full touch target that takes no more room than its chip.
  chipTarget: {
    justifyContent: 'center',
    marginVertical: -10,
    minHeight: sizes.touchTarget,
  },
  clientName: { flexGrow: 1 },
  heading: { columnGap: spacing.sm },
  issues: { maxWidth: '100%' },
});
