import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import {
  CardSkeleton,
  Column,
  ListSkeleton,
  QueryContent,
  TabScreen,
} from '@/components';
import { invalidateTopics, TOPICS } from '@/data';
import { useMembership } from '@/hooks/session';
import { useOwnShifts } from '@/hooks/shifts';
import { useNow } from '@/hooks/useNow';
import { InboxButton } from '@/screens/Inbox';
import { PendingInvites, SetupChecklist } from '@/screens/Onboarding';
import { TrialBanner } from '@/screens/shared';
import { formatDate, getFirstName, toIsoInstant } from '@/utils';

import { OwnSchedule } from './OwnSchedule';
import { TeamOverview } from './TeamOverview';

const CLOCK_INTERVAL_MS = 15_000;

export function HomeScreen(): ReactElement {
  const { displayName, role, timezone } = useMembership();
  const queryClient = useQueryClient();
  const query = useOwnShifts();
  const now = useNow(CLOCK_INTERVAL_MS);
  const teamSections = role === 'crew' ? null : <TeamOverview />;

  return (
    <TabScreen
      actions={<InboxButton />}
      onRefresh={() => invalidateTopics(queryClient, TOPICS)}
      subtitle={formatDate(toIsoInstant(now), timezone, 'full')}
      title={`Hi, ${getFirstName(displayName)}`}
    >
      <TrialBanner />
      <PendingInvites />
      <SetupChecklist />
      <QueryContent
        query={query}
        skeleton={
          <Column>
            <CardSkeleton count={1} />
            <ListSkeleton count={3} leading="tile" />
          </Column>
        }
      >
        {(shifts) => (
          <OwnSchedule now={now} shifts={shifts} teamSections={teamSections} />
        )}
      </QueryContent>
    </TabScreen>
  );
}
