import type { ReactElement } from 'react';

import { QueryContent, StackScreen } from '@/components';
import { useAvailability } from '@/hooks/availability';
import { useMember } from '@/hooks/members';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import type { ScreenProps } from '@/navigation/types';
import { TrialBanner } from '@/screens/shared';
import { getFirstName } from '@/utils';

import { AvailabilityEditor } from './AvailabilityEditor';
import { WeekSkeleton } from './WeekCard';

export function MemberAvailabilityScreen({
  route,
}: ScreenProps<'MemberAvailability'>): ReactElement {
  const { memberId } = route.params;
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const isOwn = memberId === membership.memberId;
  const otherMemberId = isOwn ? undefined : memberId;
  const query = useAvailability(otherMemberId);
  const name = useMember(memberId).data?.displayName;
  const subject = name === undefined ? 'This person' : getFirstName(name);

  return (
    <StackScreen onRefresh={query.refetch} subtitle={name} title="Availability">
      {!isOwn && <TrialBanner />}
      <QueryContent query={query} skeleton={<WeekSkeleton />}>
        {({ rules }) => (
          <AvailabilityEditor
            isEditable={isOwn || (membership.role === 'owner' && !isReadOnly)}
            memberId={otherMemberId}
            noHoursMessage={`${subject} won’t be suggested for shifts until hours are added.`}
            rules={rules}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
