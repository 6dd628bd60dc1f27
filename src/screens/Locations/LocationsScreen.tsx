import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import {
  Button,
  EmptyState,
  IconTile,
  ListRow,
  ListSkeleton,
  PagedList,
  SearchField,
  StackScreen,
  StatusChip,
} from '@/components';
import type { Schema } from '@/data';
import { useLocations } from '@/hooks/locations';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import type { ScreenProps } from '@/navigation/types';
import { TrialBanner } from '@/screens/shared';
import {
  formatCount,
  formatDistance,
  joinDetails,
  matchesSearch,
} from '@/utils';

type Location = Schema<'Location'>;

const MAX_COUNT_WITHOUT_SEARCH = 8;

function isDraft(location: Location): boolean {
  return location.lat === null;
}

export function LocationsScreen({
  navigation,
}: ScreenProps<'Locations'>): ReactElement {
  const query = useLocations();
  const { role } = useMembership();
  const canAdd = !useIsReadOnly() && role === 'owner';
  const [searchText, setSearchText] = useState('');
  const locations = query.data ?? [];
  const draftCount = locations.filter((location) => isDraft(location)).length;
  const matches = locations
    .filter(({ address, name }) =>
      matchesSearch(`${name} ${address}`, searchText),
    )
    .sort((first, second) => Number(isDraft(second)) - Number(isDraft(first)));

  return (
    <StackScreen
      footer={
        canAdd && (
          <Button
            icon={Plus}
            label="Add location"
            onPress={() => navigation.navigate('LocationForm')}
          />
        )
      }
      scroll={false}
      subtitle={joinDetails(
        locations.length > 0 && formatCount(locations.length, 'location'),
        draftCount > 0 && `${draftCount} without a pin`,
      )}
      title="Locations"
      toolbar={
        (locations.length > MAX_COUNT_WITHOUT_SEARCH || searchText !== '') && (
          <SearchField
            label="Search locations"
            onChangeText={setSearchText}
            value={searchText}
          />
        )
      }
    >
      <PagedList
        empty={
          searchText === '' ? (
            <EmptyState
              icon={MapPin}
              message="Add each venue you work at. Its pin and radius decide where crew can check in."
              title="No locations yet"
            />
          ) : (
            <EmptyState
              icon={SearchX}
              message="Check the spelling, or try fewer letters."
              title="No matches"
            />
          )
        }
        getSectionTitle={
          draftCount > 0
            ? (location) =>
                isDraft(location) ? 'Check-in blocked' : 'Ready for check-in'
            : undefined
        }
        header={<TrialBanner />}
        items={matches}
        keyExtractor={(location) => location.id}
        query={query}
        renderItem={(location) => (
          <LocationRow
            location={location}
            onPress={() =>
              navigation.navigate('LocationForm', { locationId: location.id })
            }
          />
        )}
        skeleton={<ListSkeleton />}
      />
    </StackScreen>
  );
}

function LocationRow({
  location,
  onPress,
}: {
  location: Location;
  onPress: () => void;
}): ReactElement {
  const { address, name, radiusM, upcomingBookingCount } = location;

  return isDraft(location) ? (
    <ListRow
      leading={<IconTile icon={MapPinOff} tone="negative" />}
      onPress={onPress}
      subtitle={
        upcomingBookingCount > 0
          ? formatCount(upcomingBookingCount, 'upcoming booking')
          : address
      }
      title={name}
      trailing={<StatusChip label="Place pin" tone="negative" />}
    />
  ) : (
    <ListRow
      icon={MapPin}
      onPress={onPress}
      subtitle={address || 'No address'}
      title={name}
      value={formatDistance(radiusM)}
    />
  );
}
