import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';

import {
  CardSkeleton,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryContent,
  StackScreen,
} from '@/components';
import { useMember } from '@/hooks/members';
import { useMembership } from '@/hooks/session';
import type { ScreenProps } from '@/navigation/types';
import { TrialBanner } from '@/screens/shared';
import { formatNumber, MISSING_VALUE } from '@/utils';

import { ActivationButton } from './ActivationButton';
import { InviteActions } from './InviteActions';
import { MemberSettings } from './MemberSettings';
import { MemberSummary } from './MemberSummary';

export function MemberDetailScreen({
  navigation,
  route,
}: ScreenProps<'MemberDetail'>): ReactElement {
  const { memberId } = route.params;
  const query = useMember(memberId);
  const isOwner = useMembership().role === 'owner';

  return (
    <StackScreen onRefresh={query.refetch} title="Crew member">
      <TrialBanner />
      <QueryContent
        query={query}
        skeleton={
          <>
            <CardSkeleton count={1} leading="avatar" />
            <ListSkeleton count={4} />
          </>
        }
      >
        {(member) => {
          const isInvited = member.active && member.invitePending;
          return (
            <>
              <MemberSummary member={member} />
              {isOwner && isInvited && (
                <InviteActions
                  member={member}
                  onRevoked={() => navigation.goBack()}
                />
              )}
              <MemberSettings member={member} />
              <ListCard>
                <ListRow
                  icon={Gauge}
                  onPress={() =>
                    navigation.navigate('Reliability', { memberId })
                  }
                  subtitle="Last 90 days"
                  title="Reliability"
                  value={
                    member.reliabilityScore === null
                      ? MISSING_VALUE
                      : formatNumber(member.reliabilityScore)
                  }
                />
                <ListRow
                  icon={CalendarCheck}
                  onPress={() =>
                    navigation.navigate('MemberAvailability', { memberId })
                  }
                  subtitle="Weekly hours and days off"
                  title="Availability"
                />
              </ListCard>
              {isOwner && !isInvited && <ActivationButton member={member} />}
            </>
          );
        }}
      </QueryContent>
    </StackScreen>
  );
}
