import type { ReactElement } from 'react';

import { FormSkeleton, QueryPlaceholder, StackScreen } from '@/components';
import { useLocation } from '@/hooks/locations';
import type { ScreenProps } from '@/navigation/types';

import { LocationForm } from './LocationForm';

export function LocationFormScreen({
  route,
}: ScreenProps<'LocationForm'>): ReactElement {
  const { locationId, newLocationId } = route.params ?? {};
  const query = useLocation(locationId);

  if (locationId !== undefined && !query.data) {
    return (
      <StackScreen title="Location">
        <QueryPlaceholder query={query} skeleton={<FormSkeleton />} />
      </StackScreen>
    );
  }
  return (
    <LocationForm
      key={locationId}
      location={query.data}
      newLocationId={newLocationId}
    />
  );
}
