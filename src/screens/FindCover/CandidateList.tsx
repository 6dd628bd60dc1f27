import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';

import {
  Button,
  Card,
  DateTile,
  EmptyState,
  ListRow,
  ListSkeleton,
  PagedList,
  showToast,
  StatusChip,
} from '@/components';
import { createId, getServerNow, type Schema } from '@/data';
import { useCreateShift, useIsCreatingShift } from '@/hooks/assignments';
import { useIsReadOnly } from '@/hooks/session';
import { showErrorToast } from '@/hooks/showErrorToast';
import { useCoverCandidates } from '@/hooks/staffing';
import { ArrivalSheet, TrialBanner } from '@/screens/shared';
import { formatTimeRange, joinDetails, parseDateTime } from '@/utils';

import { CandidateRow } from './CandidateRow';
import { buildNewShift, type CoverTarget } from './coverTarget';

type Candidate = Schema<'Candidate'>;

export function CandidateList({
  target,
}: {
  target: CoverTarget;
}): ReactElement {
  const {
    endsAt,
    id,
    locationName,
    openSeatCount,
    resource,
    startsAt,
    timezone,
    title,
  } = target;
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const query = useCoverCandidates(resource, id);
  const creation = useCreateShift();
  const isCreatingShift = useIsCreatingShift();
  const [arrivingCandidate, setArrivingCandidate] = useState<Candidate>();

  async function assignCandidate(
    { displayName, memberId }: Candidate,
    arrivesAt?: string,
  ): Promise<void> {
    if (isCreatingShift()) {
      return;
    }
    // Awaited, because a live update can unmount this list before `mutate` would call back.
    try {
      await creation.mutateAsync({
        id: createId(),
        ...buildNewShift(target, memberId, arrivesAt),
      });
    } catch (error) {
      void query.refetch();
      if (arrivesAt === undefined) {
        showErrorToast(error);
      }
      return;
    }
    setArrivingCandidate(undefined);
    showToast(`${displayName} assigned`);
    if (openSeatCount === 1 && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function selectCandidate(candidate: Candidate): void {
    if (getServerNow() > parseDateTime(startsAt)) {
      creation.reset();
      setArrivingCandidate(candidate);
    } else {
      void assignCandidate(candidate);
    }
  }

  function openCrewPicker(): void {
    if (resource === 'bookings') {
      navigation.navigate('CrewPicker', { bookingId: id });
    } else {
      navigation.navigate('ShiftForm');
    }
  }

  return (
    <>
      <PagedList
        empty={
          <EmptyState
            action={{
              disabled: isReadOnly,
              label: 'Choose from all crew',
              onPress: openCrewPicker,
            }}
            icon={UserX}
            message="Everyone is unavailable or on another event. You can still ask someone and assign them."
            title="Nobody is free"
            tone="caution"
          />
        }
        footer={
          query.items.length > 0 && (
            <Button
              disabled={isReadOnly}
              label="Choose from all crew"
              onPress={openCrewPicker}
              variant="link"
            />
          )
        }
        getSectionTitle={() => 'Free, best match first'}
        header={
          <>
            <TrialBanner />
            <Card>
              <ListRow
                leading={<DateTile date={startsAt} timeZone={timezone} />}
                subtitle={joinDetails(
                  formatTimeRange(startsAt, endsAt, timezone, {
                    compact: true,
                  }),
                  locationName,
                )}
                title={title}
                trailing={
                  <StatusChip
                    icon={UserPlus}
                    label={`Needs ${openSeatCount}`}
                    tone="caution"
                  />
                }
              />
            </Card>
          </>
        }
        items={query.items}
        keyExtractor={(candidate) => candidate.memberId}
        query={query}
        renderItem={(candidate) => (
          <CandidateRow
            busy={
              creation.isPending &&
              creation.variables.memberId === candidate.memberId
            }
            candidate={candidate}
            disabled={isReadOnly || creation.isPending}
            isBestMatch={candidate === query.items[0]}
            onAssign={() => selectCandidate(candidate)}
          />
        )}
        skeleton={<ListSkeleton />}
      />
      {arrivingCandidate && (
        <ArrivalSheet
          busy={creation.isPending}
          endsAt={endsAt}
          error={creation.error}
          memberName={arrivingCandidate.displayName}
          onClose={() => setArrivingCandidate(undefined)}
          onConfirm={(arrivesAt) =>
            void assignCandidate(arrivingCandidate, arrivesAt)
          }
          timeZone={timezone}
        />
      )}
    </>
  );
}
