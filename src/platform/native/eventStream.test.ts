import { eventStreamService, MAX_STREAM_DURATION_MS } from './eventStream';

/** The part of XMLHttpRequest that react-native-sse uses. */
class FakeRequest {
  static readonly DONE = 4;
  static readonly LOADING = 3;
  static instances: FakeRequest[] = [];

  abort = jest.fn();
  onerror?: () => void;
  onreadystatechange?: () => void;
  open = jest.fn();
  readyState = 0;
  responseText = '';
  send = jest.fn();
  setRequestHeader = jest.fn();
  status = 0;

  constructor() {
    FakeRequest.instances.push(this);
  }

  receive(text: string, readyState = FakeRequest.LOADING, status = 200) {
    Object.assign(this, {
      readyState,
      responseText: this.responseText + text,
      status,
    });
    this.onreadystatechange?.();
  }
}

function openStream() {
  const callbacks = {
    onClose: jest.fn(),
    onEvent: jest.fn(),
    onOpen: jest.fn(),
  };
  const closeStream = eventStreamService.openStream({
    ...callbacks,
    eventNames: ['change'],
    headers: { Authorization: 'Bearer token' },
    url: 'https://api.crewpin.test/events',
  });
  jest.advanceTimersByTime(0);
  return {
    ...callbacks,
    closeStream,
    request: FakeRequest.instances[0] as FakeRequest,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeRequest.instances = [];
  Object.assign(globalThis, { XMLHttpRequest: FakeRequest });
});

test('an event that is split across chunks is delivered once', () => {
  const { onEvent, onOpen, request } = openStream();

  request.receive('event: change\ndata: shi');
  request.receive('fts\n\n');

  expect(onOpen).toHaveBeenCalledTimes(1);
  expect(onEvent.mock.calls).toEqual([[{ data: 'shifts', name: 'change' }]]);
});

test.each<[string, (request: FakeRequest) => void]>([
  [
    'the end of the response',
    (request) => request.receive(':\n\n', FakeRequest.DONE),
  ],
  ['status 401', (request) => request.receive('{}', FakeRequest.DONE, 401)],
  ['a network error', (request) => request.onerror?.()],
  [
    'the maximum duration',
    () => jest.advanceTimersByTime(MAX_STREAM_DURATION_MS),
  ],
])('%s calls onClose once, without reconnecting', (_name, endStream) => {
  const { onClose, request } = openStream();

  endStream(request);
  jest.advanceTimersByTime(1000);

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(FakeRequest.instances).toHaveLength(1);
});

test('closing aborts the request without calling onClose', () => {
  const { closeStream, onClose, request } = openStream();

  closeStream();
  jest.runAllTimers();

  expect(request.abort).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});
