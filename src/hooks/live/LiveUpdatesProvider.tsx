import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import {
  getApiBaseUrl,
  getAuthHeaders,
  invalidateTopics,
  TOPICS,
} from '@/data';
import { useMembership } from '@/hooks/session';
import { usePlatformServices } from '@/platform';

import { getTopicsToRefetch } from './dependentTopics';
import { keepStreamOpen } from './keepStreamOpen';
import { TopicRefetcher } from './TopicRefetcher';

const IsLiveContext = createContext(false);

/** Refetches the queries that the server's events name, for every screen below it. */
export function LiveUpdatesProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { eventStream } = usePlatformServices();
  const { organizationId } = useMembership();
  const queryClient = useQueryClient();
  const [isLive, setIsLive] = useState(false);

  useEffect(() => {
    const refetcher = new TopicRefetcher((topic) =>
      invalidateTopics(queryClient, [topic]),
    );
    const closeStream = keepStreamOpen(
      (listeners) =>
        eventStream.openStream({
          ...listeners,
          eventNames: ['message'],
          headers: getAuthHeaders(),
          url: `${getApiBaseUrl()}/events`,
        }),
      {
        onClose() {
          setIsLive(false);
          // The server ends a stream when its session or membership ends.
          refetcher.markStale(['me']);
        },
        onEvent: ({ data }) => refetcher.markStale(getTopicsToRefetch(data)),
        onOpen() {
          setIsLive(true);
          // Events are not replayed, so anything can have changed while the stream was closed.
          refetcher.markStale(TOPICS);
        },
      },
    );
    return () => {
      closeStream();
      refetcher.cancelPending();
    };
  }, [eventStream, organizationId, queryClient]);

  return <IsLiveContext value={isLive}>{children}</IsLiveContext>;
}

/** True while the event stream is open. */
export function useIsLive(): boolean {
  return use(IsLiveContext);
}
