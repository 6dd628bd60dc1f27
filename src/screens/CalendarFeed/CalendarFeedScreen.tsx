import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';

import {
  Button,
  CardSkeleton,
  EmptyState,
  QueryContent,
  showToast,
  StackScreen,
} from '@/components';
import { getApiBaseUrl } from '@/data';
import { useCalendarFeed, useSetCalendarFeedEnabled } from '@/hooks/calendar';
import { usePlatformServices } from '@/platform';
import { ErrorNotice } from '@/screens/shared';

import { FeedAddress } from './FeedAddress';

export function CalendarFeedScreen(): ReactElement {
  const query = useCalendarFeed();
  const setEnabled = useSetCalendarFeedEnabled();
  const { clipboard, links } = usePlatformServices();
  const url = query.data?.path ? getApiBaseUrl() + query.data.path : null;

  async function subscribe(feedUrl: string): Promise<void> {
    // Calendar apps subscribe to a webcal address, but import an https one only once.
    const isOpened = await links.openUrl(
      feedUrl.replace(/^https?:/, 'webcal:'),
    );
    if (!isOpened) {
      clipboard.writeText(feedUrl);
      showToast('Address copied. Paste it into your calendar.');
    }
  }

  const footer = url ? (
    <Button
      icon={CalendarPlus}
      label="Add to my calendar"
      onPress={() => subscribe(url)}
    />
  ) : (
    <>
      <ErrorNotice error={setEnabled.error} />
      <Button
        busy={setEnabled.isPending}
        label="Turn on calendar sync"
        onPress={() => setEnabled.mutate(true)}
      />
    </>
  );

  return (
    <StackScreen footer={query.data && footer} title="Calendar sync">
      <QueryContent query={query} skeleton={<CardSkeleton />}>
        {() =>
          url ? (
            <FeedAddress url={url} />
          ) : (
            <EmptyState
              icon={CalendarSync}
              message="See your shifts in Apple, Google or Outlook calendar. Changes and cancellations follow by themselves."
              title="Your shifts, in your calendar"
            />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
