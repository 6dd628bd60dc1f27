import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createMemoryStorage } from '../../test/testServices';
import { createQueryClient } from './queryClient';
import { createPersistOptions } from './queryPersistence';

async function saveAndRestore(
  queryClient: QueryClient,
  { isWritable = true, restoredName = 'first' } = {},
) {
  const storage = createMemoryStorage();
  const createOptions = (cacheName: string) =>
    createPersistOptions({ cacheName, isWritable: () => isWritable, storage });
  await persistQueryClientSave({ ...createOptions('first'), queryClient });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    ...createOptions(restoredName),
    queryClient: restoredClient,
  });
  return restoredClient;
}

function createClientWithShifts() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['shifts'], ['shift-1']);
  return queryClient;
}

test('data is restored after its refetch failed', async () => {
  const queryClient = createClientWithShifts();
  await expect(
    queryClient.query({
      queryFn: () => Promise.reject(new Error('offline')),
      queryKey: ['shifts'],
    }),
  ).rejects.toThrow('offline');

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryState(['shifts'])).toMatchObject({
    data: ['shift-1'],
    error: null,
  });
});

test('a cache with another name restores nothing', async () => {
  const restoredClient = await saveAndRestore(createClientWithShifts(), {
    restoredName: 'second',
  });

  expect(restoredClient.getQueryData(['shifts'])).toBeUndefined();
});

test('a write after sign-out is dropped', async () => {
  const restoredClient = await saveAndRestore(createClientWithShifts(), {
    isWritable: false,
  });

  expect(restoredClient.getQueryData(['shifts'])).toBeUndefined();
});

test('a query with persist false is not saved', async () => {
  const queryClient = createQueryClient();
  await queryClient.query({
    meta: { persist: false },
    queryFn: () => 'secret',
    queryKey: ['imports'],
  });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['imports'])).toBeUndefined();
});

test('only the first page of a list is saved', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['bookings'], {
    pageParams: [null, 'cursor'],
    pages: ['first', 'second'],
  });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['bookings'])).toEqual({
    pageParams: [null],
    pages: ['first'],
  });
});

test('the me query survives the limit on saved queries', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['me'], 'user', { updatedAt: 1 });
  for (let index = 0; index < 100; index += 1) {
    queryClient.setQueryData(['shifts', index], index);
  }

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryCache().getAll()).toHaveLength(60);
  expect(restoredClient.getQueryData(['me'])).toBe('user');
});
