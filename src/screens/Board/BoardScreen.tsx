import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import {
  CardSkeleton,
  Column,
  EmptyState,
  PagedList,
  Row,
  SkeletonBlock,
  StatusChip,
  TabScreen,
  useIsOnline,
} from '@/components';
import { useIsLive } from '@/hooks/live';
import { useMembership } from '@/hooks/session';
import { useBoard } from '@/hooks/shifts';
import { useNow } from '@/hooks/useNow';
import { useOpenTab } from '@/navigation/useOpenTab';
import { TrialBanner } from '@/screens/shared';
import { formatDate, getToday } from '@/utils';

import { AttendanceTiles } from './AttendanceTiles';
import { BoardRow } from './BoardRow';
import { buildBoardItems } from './buildBoardItems';
import { UpcomingDrafts } from './UpcomingDrafts';

const CLOCK_INTERVAL_MS = 60_000;
const TILE_HEIGHT = 68;

export function BoardScreen(): ReactElement {
  const { timezone } = useMembership();
  const openTab = useOpenTab();
  const now = useNow(CLOCK_INTERVAL_MS);
  const query = useBoard();
  const board = query.data;
  const items = board ? buildBoardItems(board, now) : [];

  return (
    <TabScreen
      actions={<ConnectionChip />}
      scroll={false}
      subtitle={formatDate(
        board?.date ?? getToday(timezone),
        undefined,
        'full',
      )}
      title="Board"
    >
      <PagedList
        empty={
          <EmptyState
            action={{
              label: 'See what’s coming',
              onPress: () => openTab('Bookings', { filter: 'upcoming' }),
            }}
            icon={CalendarDays}
            message="On an event day, you see here who has checked in, as it happens."
            title="No shifts today"
          />
        }
        footer={<UpcomingDrafts drafts={board?.upcomingDrafts ?? []} />}
        getGroupKey={(item) => item.locationId}
        header={
          <>
            <TrialBanner />
            {board && items.length > 0 && <AttendanceTiles board={board} />}
          </>
        }
        items={items}
        keyExtractor={(item) => item.key}
        query={query}
        renderItem={(item) => <BoardRow item={item} />}
        skeleton={<BoardSkeleton />}
      />
    </TabScreen>
  );
}

/** Offline, the list's "Last updated" banner takes its place. */
function ConnectionChip(): null | ReactElement {
  const isLive = useIsLive();

  if (!useIsOnline()) {
    return null;
  }
  return isLive ? (
    <StatusChip icon={Radio} label="Live" tone="positive" />
  ) : (
    <StatusChip icon={RefreshCw} label="Connecting" tone="caution" />
  );
}

function BoardSkeleton(): ReactElement {
  return (
    <Column>
      <Row gap="sm">
        {Array.from({ length: 4 }, (_, index) => (
          <Column fill key={index}>
            <SkeletonBlock height={TILE_HEIGHT} shape="card" />
          </Column>
        ))}
      </Row>
      <CardSkeleton leading="avatar" />
    </Column>
  );
}
