import EventSource from 'react-native-sse';

import type { EventStreamOptions, EventStreamService } from '../types';

/** XMLHttpRequest keeps the whole response in memory and cannot detect a half-open connection. */
export const MAX_STREAM_DURATION_MS = 15 * 60_000;

/** The library reports the end of a response only by calling `open` again to reconnect. */
class SingleConnectionEventSource extends EventSource<string> {
  private hasConnected = false;

  override open(): void {
    if (this.hasConnected) {
      this.close();
      return;
    }
    this.hasConnected = true;
    super.open();
  }
}

function openStream(options: EventStreamOptions): () => void {
  const source = new SingleConnectionEventSource(options.url, {
    headers: options.headers,
    lineEndingCharacter: '\n',
    pollingInterval: 1,
    timeoutBeforeConnection: 0,
  });
  const expiryTimer = setTimeout(handleEnd, MAX_STREAM_DURATION_MS);

  function closeStream(): void {
    clearTimeout(expiryTimer);
    source.removeAllEventListeners();
    source.close();
  }

  function handleEnd(): void {
    closeStream();
    options.onClose();
  }

  source.addEventListener('open', () => options.onOpen());
  source.addEventListener('error', handleEnd);
  source.addEventListener('close', handleEnd);
  for (const name of options.eventNames) {
    source.addEventListener(name, (event) => {
      options.onEvent({ data: event.data ?? '', name });
    });
  }
  return closeStream;
}

export const eventStreamService: EventStreamService = { openStream };
