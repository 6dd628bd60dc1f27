import { focusManager, onlineManager } from '@tanstack/react-query';

import { keepStreamOpen, MAX_RETRY_DELAY_MS } from './keepStreamOpen';

type Listeners = Parameters<typeof keepStreamOpen>[1];

const openStreams = new Set<Listeners>();
let stopStream: () => void;

function failStream() {
  const failedStreams = [...openStreams];
  openStreams.clear();
  for (const stream of failedStreams) {
    stream.onClose();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  stopStream = keepStreamOpen(
    (listeners) => {
      openStreams.add(listeners);
      return () => openStreams.delete(listeners);
    },
    { onClose: jest.fn(), onEvent: jest.fn(), onOpen: jest.fn() },
  );
});

afterEach(() => stopStream());

test('a stream reopens within the maximum delay, however often it failed', () => {
  for (let failureCount = 0; failureCount < 10; failureCount += 1) {
    failStream();
    jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);

    expect(openStreams.size).toBe(1);
  }
});

test('the stream is closed in the background, and reopens in the foreground', () => {
  focusManager.setFocused(false);
  expect(openStreams.size).toBe(0);

  focusManager.setFocused(true);
  expect(openStreams.size).toBe(1);
});

test('a return to the network replaces the pending retry', () => {
  failStream();
  onlineManager.setOnline(false);

  onlineManager.setOnline(true);

  expect(openStreams.size).toBe(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('stopping cancels the pending retry', () => {
  failStream();

  stopStream();
  jest.runAllTimers();

  expect(openStreams.size).toBe(0);
});
