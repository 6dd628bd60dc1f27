import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';

import { Button, EmptyState } from '@/components';
import type { BookingFilter } from '@/hooks/bookings';

interface Props {
  canAdd: boolean;
  filter: BookingFilter;
  search: string;
}

export function BookingsEmptyState({
  canAdd,
  filter,
  search,
}: Props): ReactElement {
  const navigation = useNavigation();

  if (search !== '') {
    return (
      <EmptyState
        icon={SearchX}
        message={`No ${filter} booking has “${search}” in its client’s name. Try fewer letters, or another filter.`}
        title="No matches"
      />
    );
  }
  switch (filter) {
    case 'past': {
      return (
        <EmptyState
          icon={Ticket}
          message="A booking moves here when it ends."
          title="No past bookings"
        />
      );
    }
    case 'unassigned': {
      return (
        <EmptyState
          icon={CircleCheck}
          message="A booking shows here while it has an open seat."
          title="Nothing needs crew"
          tone="positive"
        />
      );
    }
    case 'upcoming': {
      return (
        <>
          <EmptyState
            action={
              canAdd
                ? {
                    icon: Plus,
                    label: 'Add a booking',
                    onPress: () => navigation.navigate('BookingForm'),
                  }
                : undefined
            }
            icon={Ticket}
            message={
              canAdd
                ? 'Add one by hand, or import them from your booking software.'
                : 'New bookings will show here.'
            }
            title="No upcoming bookings"
          />
          {canAdd && (
            <Button
              label="Import from a file or your software"
              onPress={() => navigation.navigate('BookingImport')}
              variant="link"
            />
          )}
        </>
      );
    }
  }
}
