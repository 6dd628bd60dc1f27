import { api, type ResponseBody, type Schema } from '@/data';

export type NotificationPage = ResponseBody<'get', '/notifications'>;
export type InboxItem = NotificationPage['items'][number];

export function fetchNotifications(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<NotificationPage> {
  return api.get('/notifications', { query: { cursor }, signal });
}

export function fetchUnreadCount(
  signal: AbortSignal,
): Promise<Schema<'UnreadCount'>> {
  return api.get('/notifications/unread-count', { signal });
}

export function markAllNotificationsRead(): Promise<Schema<'UnreadCount'>> {
  return api.post('/notifications/read', { body: {} });
}
