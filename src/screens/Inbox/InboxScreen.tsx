import Bell from 'lucide-react-native/icons/bell';
import { useEffect, type ReactElement } from 'react';

import { EmptyState, ListSkeleton, PagedList, StackScreen } from '@/components';
import { useMarkAllRead, useNotifications } from '@/hooks/notifications';
import { formatRelativeDate } from '@/utils';

import { InboxRow } from './InboxRow';

export function InboxScreen(): ReactElement {
  const query = useNotifications();
  const { mutate: markAllRead } = useMarkAllRead();
  const newestUnreadId = query.items.find((item) => !item.read)?.id;

  useEffect(() => {
    if (newestUnreadId) {
      markAllRead();
    }
  }, [markAllRead, newestUnreadId]);

  return (
    <StackScreen scroll={false} title="Notifications">
      <PagedList
        empty={
          <EmptyState
            icon={Bell}
            message="New shifts, changes and reminders will show up here."
            title="Nothing yet"
          />
        }
        getSectionTitle={(item) => formatRelativeDate(item.createdAt)}
        items={query.items}
        keyExtractor={(item) => item.id}
        query={query}
        renderItem={(item) => <InboxRow item={item} />}
        skeleton={<ListSkeleton />}
      />
    </StackScreen>
  );
}
