import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, ListRow } from '@/components';
import type { BreakdownItem } from '@/data/services/reports';
import { useMembership } from '@/hooks/session';
import { formatDate, formatMoney, joinDetails } from '@/utils';

import { formatAmounts } from './reportFormat';

export function getBreakdownKey(item: BreakdownItem): string {
  return 'locationId' in item
    ? item.locationId
    : (item.bookingId ?? 'no-booking');
}

export function BreakdownRow({ item }: { item: BreakdownItem }): ReactElement {
  const navigation = useNavigation();
  const membership = useMembership();
  const amounts = formatAmounts(item, membership);
  const profit = (
    <AppText
      tone={item.profitMinor < 0 ? 'negative' : 'default'}
      variant="figure"
    >
      {formatMoney(item.profitMinor, membership)}
    </AppText>
  );

  if ('locationId' in item) {
    return <ListRow subtitle={amounts} title={item.name} trailing={profit} />;
  }
  const { bookingId, clientName, startsAt, status } = item;
  if (bookingId === null || clientName === null || startsAt === null) {
    return (
      <ListRow
        subtitle={amounts}
        title="Shifts without a booking"
        trailing={profit}
      />
    );
  }
  const date = joinDetails(
    formatDate(startsAt, membership.timezone, 'short'),
    status === 'cancelled' && 'Cancelled',
  );
  return (
    <ListRow
      onPress={() => navigation.navigate('BookingDetail', { bookingId })}
      subtitle={`${date}\n${amounts}`}
      title={clientName}
      trailing={profit}
    />
  );
}
