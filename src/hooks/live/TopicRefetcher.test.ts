import { COALESCING_DELAY_MS, TopicRefetcher } from './TopicRefetcher';

const REFETCH_DURATION_MS = 1000;

function createRefetcher() {
  const refetchTopic = jest.fn(
    () =>
      new Promise<void>((resolve) => setTimeout(resolve, REFETCH_DURATION_MS)),
  );
  return { refetcher: new TopicRefetcher(refetchTopic), refetchTopic };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a burst refetches each topic once', async () => {
  const { refetcher, refetchTopic } = createRefetcher();

  refetcher.markStale(['shifts', 'bookings']);
  refetcher.markStale(['shifts']);
  await jest.runAllTimersAsync();

  expect(refetchTopic.mock.calls).toEqual([['shifts'], ['bookings']]);
});

test('an event during a refetch causes another, after the first has finished', async () => {
  const { refetcher, refetchTopic } = createRefetcher();
  refetcher.markStale(['shifts']);
  await jest.advanceTimersByTimeAsync(COALESCING_DELAY_MS);

  refetcher.markStale(['shifts']);

  await jest.advanceTimersByTimeAsync(REFETCH_DURATION_MS - 1);
  expect(refetchTopic).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(refetchTopic).toHaveBeenCalledTimes(2);
});

test('a cancelled refetch does not start', async () => {
  const { refetcher, refetchTopic } = createRefetcher();
  refetcher.markStale(['shifts']);

  refetcher.cancelPending();
  await jest.runAllTimersAsync();

  expect(refetchTopic).not.toHaveBeenCalled();
});
