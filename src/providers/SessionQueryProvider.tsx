import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'react-redux';

import { createQueryClient } from '@/data/queryClient';
import { createPersistOptions } from '@/data/queryPersistence';
import { usePlatformServices } from '@/platform';
import { useAppSelector } from '@/store';
import type { RootState } from '@/store/types';

interface Props {
  children: ReactNode;
}

/** Null while signed out. */
function selectCacheName({ session }: RootState): null | string {
  return session.sessionKey === null
    ? null
    : `${session.sessionKey}:${session.organizationId ?? 'no-organization'}`;
}

function NamedQueryProvider({
  cacheName,
  children,
}: Props & { cacheName: null | string }): ReactElement {
  const { storage } = usePlatformServices();
  const store = useStore<RootState>();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions({
      cacheName: cacheName ?? 'signed-out',
      isWritable: () =>
        cacheName !== null && cacheName === selectCacheName(store.getState()),
      storage,
    }),
  );

  // A retry after a switch would carry the next organization's header.
  useEffect(() => () => void queryClient.cancelQueries(), [queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

/** Gives each session and organization its own query cache. `children` remount when either changes. */
export function SessionQueryProvider({ children }: Props): ReactElement {
  const cacheName = useAppSelector(selectCacheName);
  return (
    <NamedQueryProvider cacheName={cacheName} key={cacheName}>
      {children}
    </NamedQueryProvider>
  );
}
