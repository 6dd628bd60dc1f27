import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import {
  Button,
  CardSkeleton,
  Column,
  ListSkeleton,
  PagedList,
  SectionHeader,
  TabScreen,
} from '@/components';
import { invalidateTopics, TOPICS } from '@/data';
import { useMembership } from '@/hooks/session';
import { useOwnShifts } from '@/hooks/shifts';
import { useNow } from '@/hooks/useNow';
import { InboxButton } from '@/screens/Inbox';
import { PendingInvites, SetupChecklist } from '@/screens/Onboarding';
import { TrialBanner } from '@/screens/shared';
import { formatCount, formatDate, getFirstName, toIsoInstant } from '@/utils';

import { CurrentShifts } from './CurrentShifts';
import { EmptySchedule } from './EmptySchedule';
import { LaterShiftRow } from './LaterShiftRow';
import { buildLaterShiftItems } from './laterShifts';
import { organizeSchedule } from './organizeSchedule';
import { TeamOverview } from './TeamOverview';

const CLOCK_INTERVAL_MS = 15_000;

export function HomeScreen(): ReactElement {
  const { displayName, role, timezone } = useMembership();
  const queryClient = useQueryClient();
  const query = useOwnShifts();
  const now = useNow(CLOCK_INTERVAL_MS);
  const [isExpanded, setIsExpanded] = useState(false);
  const schedule = organizeSchedule(query.data ?? [], now);
  const { listedItems, remainingItems } = buildLaterShiftItems(
    schedule.laterShifts,
    timezone,
  );

  return (
    <TabScreen
      actions={<InboxButton />}
      scroll={false}
      subtitle={formatDate(toIsoInstant(now), timezone, 'full')}
      title={`Hi, ${getFirstName(displayName)}`}
    >
      <PagedList
        empty={
          schedule.runningShift || schedule.nextShift ? null : <EmptySchedule />
        }
        footer={
          !isExpanded &&
          remainingItems.length > 0 && (
            <Button
              label={`Show ${formatCount(remainingItems.length, 'later shift')}`}
              onPress={() => setIsExpanded(true)}
              variant="link"
            />
          )
        }
        getSectionTitle={({ section }) => section.title}
        header={
          <>
            <TrialBanner />
            <PendingInvites />
            <SetupChecklist />
            <CurrentShifts now={now} schedule={schedule} />
            {query.data && role !== 'crew' && <TeamOverview />}
          </>
        }
        items={isExpanded ? [...listedItems, ...remainingItems] : listedItems}
        keyExtractor={({ shift }) => shift.id}
        onRefresh={() => invalidateTopics(queryClient, TOPICS)}
        query={query}
        renderItem={({ shift }) => <LaterShiftRow now={now} shift={shift} />}
        renderSectionHeader={({ section }) => <SectionHeader {...section} />}
        skeleton={
          <Column>
            <CardSkeleton count={1} />
            <ListSkeleton count={3} leading="tile" />
          </Column>
        }
      />
    </TabScreen>
  );
}
