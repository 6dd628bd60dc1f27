import { focusManager, onlineManager } from '@tanstack/react-query';

import type { EventStreamOptions, Unsubscribe } from '@/platform';

const MIN_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 30_000;

type StreamListeners = Pick<
  EventStreamOptions,
  'onClose' | 'onEvent' | 'onOpen'
>;

/** Keeps a stream open while the app is online and in the foreground, until the result is called. */
export function keepStreamOpen(
  openStream: (listeners: StreamListeners) => Unsubscribe,
  listeners: StreamListeners,
): Unsubscribe {
  let closeStream: undefined | Unsubscribe;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    closeStream = openStream({
      onClose() {
        listeners.onClose();
        retryTimer = setTimeout(connect, getRetryDelayMs(failureCount));
        failureCount += 1;
      },
      onEvent: listeners.onEvent,
      onOpen() {
        failureCount = 0;
        listeners.onOpen();
      },
    });
  }

  function disconnect(): void {
    clearTimeout(retryTimer);
    closeStream?.();
    closeStream = undefined;
  }

  function restart(): void {
    if (closeStream) {
      disconnect();
      listeners.onClose();
    }
    failureCount = 0;
    if (onlineManager.isOnline() && focusManager.isFocused()) {
      connect();
    }
  }

  const unsubscribeFromFocus = focusManager.subscribe(restart);
  const unsubscribeFromNetwork = onlineManager.subscribe(restart);
  restart();
  return () => {
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
    disconnect();
  };
}

/** Exponential, with jitter, so that a restarted server does not get every phone at once. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    MAX_RETRY_DELAY_MS,
    MIN_RETRY_DELAY_MS * 2 ** failureCount,
  );
  return (maxDelayMs * (1 + Math.random())) / 2;
}
