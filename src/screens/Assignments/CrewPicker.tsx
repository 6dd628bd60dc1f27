import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';

import {
  EmptyState,
  IconButton,
  ListSkeleton,
  NoticeBanner,
  PagedList,
  SearchField,
  showToast,
  StackScreen,
} from '@/components';
import { createId, getServerNow, type Schema } from '@/data';
import {
  useCreateShift,
  useCrewOptions,
  useIsCreatingShift,
} from '@/hooks/assignments';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import { showErrorToast } from '@/hooks/showErrorToast';
import { getShiftTimes, TrialBanner } from '@/screens/shared';
import { joinDetails, matchesSearch, toIsoInstant } from '@/utils';

import { AssignmentSheet, type ShiftPhase } from './AssignmentSheet';
import { CrewOptionRow } from './CrewOptionRow';
import {
  CREW_GROUP_LABELS,
  getAssignmentWarning,
  getCrewGroup,
  sortCrewOptions,
} from './crewOptions';

type CrewOption = Schema<'CrewOption'>;

const MAX_COUNT_WITHOUT_SEARCH = 8;

interface Props {
  booking: Schema<'Booking'>;
  organization: Schema<'Organization'>;
}

export function CrewPicker({ booking, organization }: Props): ReactElement {
  const navigation = useNavigation();
  const { role } = useMembership();
  const isReadOnly = useIsReadOnly();
  const { shiftEnd, shiftStart } = getShiftTimes(booking, organization);

  function getPhase(time = getServerNow()): ShiftPhase {
    if (time >= shiftEnd) {
      return 'ended';
    }
    return time > shiftStart ? 'started' : 'upcoming';
  }

  const [openedAt] = useState(() => getServerNow().startOf('minute'));
  // After the start, only the rest of the shift has to be free.
  const query = useCrewOptions({
    bookingId: booking.id,
    startsAt:
      getPhase(openedAt) === 'started' ? toIsoInstant(openedAt) : undefined,
  });
  const createShift = useCreateShift();
  const isCreatingShift = useIsCreatingShift();
  const [searchText, setSearchText] = useState('');
  const [request, setRequest] = useState<{
    option: CrewOption;
    phase: ShiftPhase;
  }>();
  const options = sortCrewOptions(query.data ?? [], booking.id);

  function assignMember(
    { displayName, memberId }: CrewOption,
    startsAt?: string,
  ): void {
    if (isCreatingShift()) {
      return;
    }
    const fillsLastSeat = booking.filledSeatCount + 1 >= booking.crewNeeded;
    createShift.mutate(
      { bookingId: booking.id, id: createId(), memberId, startsAt },
      {
        onError: (error) => {
          void query.refetch();
          if (!request) {
            showErrorToast(error);
          }
        },
        onSuccess: () => {
          setRequest(undefined);
          if (fillsLastSeat) {
            navigation.goBack();
          }
          showToast(`${displayName} assigned`);
        },
      },
    );
  }

  function selectMember(option: CrewOption): void {
    const phase = getPhase();
    if (phase === 'upcoming' && !getAssignmentWarning(option)) {
      assignMember(option);
    } else {
      createShift.reset();
      setRequest({ option, phase });
    }
  }

  return (
    <StackScreen
      actions={
        role === 'owner' &&
        !isReadOnly && (
          <IconButton
            icon={UserPlus}
            label="Invite crew"
            onPress={() => navigation.navigate('InviteMember')}
          />
        )
      }
      scroll={false}
      subtitle={joinDetails(
        `${booking.filledSeatCount} of ${booking.crewNeeded} filled`,
        booking.clientName,
      )}
      title="Assign crew"
      toolbar={
        options.length > MAX_COUNT_WITHOUT_SEARCH && (
          <SearchField
            label="Search crew"
            onChangeText={setSearchText}
            value={searchText}
          />
        )
      }
    >
      <PagedList
        empty={
          <EmptyState
            icon={SearchX}
            message="Check the spelling, or try fewer letters."
            title="No matches"
          />
        }
        getSectionTitle={(option) =>
          CREW_GROUP_LABELS[getCrewGroup(option, booking.id)]
        }
        header={
          <>
            <TrialBanner />
            {getPhase(openedAt) === 'started' && (
              <NoticeBanner message="This shift has started. You’ll be asked for an arrival time." />
            )}
          </>
        }
        items={options.filter(({ displayName }) =>
          matchesSearch(displayName, searchText),
        )}
        keyExtractor={(option) => option.memberId}
        query={query}
        renderItem={(option) => (
          <CrewOptionRow
            assignedShift={
              getCrewGroup(option, booking.id) === 'assigned'
                ? booking.crew.find(
                    ({ memberId }) => memberId === option.memberId,
                  )
                : undefined
            }
            busy={
              createShift.isPending &&
              createShift.variables.memberId === option.memberId
            }
            disabled={isReadOnly}
            onAssign={() => !createShift.isPending && selectMember(option)}
            option={option}
            timeZone={booking.timezone}
          />
        )}
        skeleton={<ListSkeleton />}
      />
      {request && (
        <AssignmentSheet
          {...request}
          busy={createShift.isPending}
          endsAt={toIsoInstant(shiftEnd)}
          error={createShift.error}
          onClose={() => setRequest(undefined)}
          onConfirm={(startsAt) => assignMember(request.option, startsAt)}
          timeZone={booking.timezone}
        />
      )}
    </StackScreen>
  );
}
