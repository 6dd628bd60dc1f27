import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState, type ReactElement } from 'react';

import { EmptyState, ListSkeleton, PagedList, StackScreen } from '@/components';
import { useMarkAllRead, useNotifications } from '@/hooks/notifications';
import { formatRelativeDate } from '@/utils';

import { InboxRow } from './InboxRow';

export function InboxScreen(): ReactElement {
  const query = useNotifications();
  const { mutate: markAllRead } = useMarkAllRead();
  const unreadIds = query.items
    .filter((item) => !item.read)
    .map((item) => item.id);
  const [newestUnreadId] = unreadIds;

  // An item stays marked as new until the screen closes, although the server already has it as read.
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  if (unreadIds.some((id) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unreadIds]));
  }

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
        renderItem={(item) => (
          <InboxRow isNew={newIds.has(item.id)} item={item} />
        )}
        skeleton={<ListSkeleton />}
      />
    </StackScreen>
  );
}
