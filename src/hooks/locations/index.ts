import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schema } from '@/data';
import {
  createLocation,
  deleteLocation,
  fetchLocation,
  fetchLocations,
  updateLocation,
} from '@/data/services/locations';
import { useCreateOrUpdate } from '@/hooks/creationRetries';
import { DEPENDENT_TOPICS } from '@/hooks/live';
import { usePlatformServices, type PositionResult } from '@/platform';

type Location = Schema<'Location'>;

const LIST_KEY = ['locations', 'list'];

function getLocationKey(id: string | undefined): unknown[] {
  return ['locations', 'detail', id];
}

/** Every location in the member's scope, by name. */
export function useLocations(): UseQueryResult<Location[]> {
  return useQuery({
    queryFn: ({ signal }) => fetchLocations(signal),
    queryKey: LIST_KEY,
  });
}

/** Starts from the cached list, if that has the location. Idle while `id` is undefined. */
export function useLocation(id: string | undefined): UseQueryResult<Location> {
  const queryClient = useQueryClient();
  return useQuery({
    initialData: () =>
      queryClient
        .getQueryData<Location[]>(LIST_KEY)
        ?.find((location) => location.id === id),
    initialDataUpdatedAt: () =>
      queryClient.getQueryState(LIST_KEY)?.dataUpdatedAt,
    queryFn:
      id === undefined ? skipToken : ({ signal }) => fetchLocation(id, signal),
    queryKey: getLocationKey(id),
  });
}

export function useCreateLocation(): UseMutationResult<
  Location,
  Error,
  Schema<'NewLocation'>
> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { invalidates: ['locations'] },
    mutationFn: useCreateOrUpdate(createLocation, updateLocation),
    // A form that selects the new location needs it before the list has been refetched.
    onSuccess: (location) =>
      queryClient.setQueryData<Location[]>(
        LIST_KEY,
        (locations) =>
          locations && [
            ...locations.filter(({ id }) => id !== location.id),
            location,
          ],
      ),
  });
}

export function useUpdateLocation(
  id: string,
): UseMutationResult<Location, Error, Schema<'LocationUpdate'>> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { invalidates: DEPENDENT_TOPICS.locations },
    mutationFn: (changes) => updateLocation(id, changes),
    onSuccess: (location) =>
      queryClient.setQueryData(getLocationKey(id), location),
  });
}

export function useDeleteLocation(): UseMutationResult<
  Location,
  Error,
  string
> {
  return useMutation({
    meta: {
      invalidates: ['attention', 'locations', 'members'],
    },
    mutationFn: deleteLocation,
  });
}

/** Reads the phone's position once for each `mutate`. */
export function useCurrentPosition(): UseMutationResult<
  PositionResult,
  Error,
  void
> {
  const { geolocation } = usePlatformServices();
  return useMutation({ mutationFn: () => geolocation.readPosition() });
}
