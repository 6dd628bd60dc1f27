import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import {
  Button,
  CardSkeleton,
  QueryContent,
  QueryPlaceholder,
  StackScreen,
} from '@/components';
import { isApiError, type Schema } from '@/data';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import {
  canBeCovered,
  canDecline,
  hasCheckInOpened,
  hasEntry,
  hasOpenEntry,
  isAwaitingCheckIn,
  useShift,
} from '@/hooks/shifts';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import {
  CheckOutButton,
  ShiftResponseButtons,
  TrialBanner,
} from '@/screens/shared';

import { LeadCard, MemberCard } from './ContactCards';
import { EntryCard } from './EntryCard';
import { ManagerActions } from './ManagerActions';
import { SummaryCard } from './SummaryCard';

const CLOCK_INTERVAL_MS = 15_000;

export function ShiftDetailScreen({
  route,
}: ScreenProps<'ShiftDetail'>): ReactElement {
  const { memberId, role } = useMembership();
  const query = useShift(route.params.shiftId);
  const now = useNow(CLOCK_INTERVAL_MS);
  const skeleton = <CardSkeleton count={2} />;

  // The cache still holds a shift that was removed, and it must offer no actions.
  if (!query.data || isApiError(query.error, 'not_found')) {
    return (
      <StackScreen title="Shift">
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </StackScreen>
    );
  }

  const isOwn = query.data.memberId === memberId;
  return (
    <StackScreen
      footer={
        isOwn
          ? (hasOpenEntry(query.data) ||
              isAwaitingCheckIn(query.data, now)) && (
              <OwnActions now={now} shift={query.data} />
            )
          : canBeCovered(query.data, now) && (
              <FindCoverButton shiftId={query.data.id} />
            )
      }
      onRefresh={query.refetch}
      title={isOwn ? 'Your shift' : 'Shift'}
    >
      <QueryContent query={query} skeleton={skeleton}>
        {(shift) => (
          <>
            <TrialBanner />
            {!isOwn && <MemberCard shift={shift} />}
            <SummaryCard shift={shift} />
            {isOwn && shift.lead && <LeadCard lead={shift.lead} />}
            {hasEntry(shift) && <EntryCard shift={shift} />}
            {role !== 'crew' && <ManagerActions now={now} shift={shift} />}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}

interface ActionProps {
  now: DateTime;
  shift: Schema<'Shift'>;
}

function OwnActions({ now, shift }: ActionProps): ReactElement {
  const navigation = useNavigation();

  if (hasOpenEntry(shift)) {
    return <CheckOutButton shift={shift} />;
  }
  const isCheckInOpen = hasCheckInOpened(shift, now);
  return (
    <>
      {canDecline(shift, now) && (
        <ShiftResponseButtons isPrimary={!isCheckInOpen} shift={shift} />
      )}
      {isCheckInOpen && (
        <Button
          icon={LocateFixed}
          label="Check in"
          onPress={() => navigation.navigate('CheckIn', { shiftId: shift.id })}
        />
      )}
    </>
  );
}

function FindCoverButton({ shiftId }: { shiftId: string }): ReactElement {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();

  return (
    <Button
      disabled={isReadOnly}
      icon={UserPlus}
      label="Find cover"
      onPress={() => navigation.navigate('FindCover', { shiftId })}
    />
  );
}
