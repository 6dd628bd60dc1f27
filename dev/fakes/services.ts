import type {
  Coordinates,
  FileSharingService,
  GeolocationService,
  KeyValueStorage,
  PlatformServices,
  PositionFailure,
  PushService,
  TokenStorage,
} from '@/platform';

import { moveNorth } from './coordinates';
import {
  DEFAULT_COORDINATES,
  type DeviceState,
  type FakeDevice,
} from './FakeDevice';

const FAKE_PUSH_TOKEN = 'fake-push-token';
export const FAKE_TOKEN_KEY = 'fake-keychain-token';

type FindVenue = () => Promise<Coordinates | undefined>;

export function createFakePushService(device: FakeDevice): PushService {
  return {
    register() {
      const token = device.state.notificationsDenied ? null : FAKE_PUSH_TOKEN;
      device.update({ registeredPushToken: token });
      return Promise.resolve(token);
    },
    unregister() {
      device.update({ registeredPushToken: null });
      return Promise.resolve();
    },
  };
}

function getPositionFailure(state: DeviceState): null | PositionFailure {
  if (state.permission === 'granted') {
    return state.positionFailure;
  }
  return state.permission === 'approximate'
    ? 'approximate'
    : 'permission_denied';
}

function createFakeGeolocation(
  device: FakeDevice,
  findVenue?: FindVenue,
): GeolocationService {
  return {
    checkPermission: () => Promise.resolve(device.state.permission),
    openSettings() {
      device.update({ settingsOpenCount: device.state.settingsOpenCount + 1 });
      return Promise.resolve();
    },
    async readPosition() {
      const { state } = device;
      const [accuracy = state.accuracy, ...accuracySequence] =
        state.accuracySequence;
      device.update({
        accuracySequence,
        positionReadCount: state.positionReadCount + 1,
      });
      if (state.positionDelayMs > 0) {
        await new Promise((resolve) =>
          setTimeout(resolve, state.positionDelayMs),
        );
      }
      const failure = getPositionFailure(state);
      if (failure) {
        return { failure, ok: false };
      }
      const { lat, lng } =
        'metersFromVenue' in state.position
          ? moveNorth(
              (await findVenue?.()) ?? DEFAULT_COORDINATES,
              state.position.metersFromVenue,
            )
          : state.position;
      return {
        ok: true,
        position: { accuracy, lat, lng, mocked: state.isMocked },
      };
    },
  };
}

function createFakeFileSharing(device: FakeDevice): FileSharingService {
  return {
    clearExportedFiles() {
      device.update({ sharedFiles: [] });
      return Promise.resolve();
    },
    shareFile({ content, mimeType, name }) {
      if (device.state.isShareCancelled) {
        return Promise.resolve('cancelled');
      }
      const text =
        typeof content === 'string'
          ? content
          : new TextDecoder('utf-8', { ignoreBOM: true }).decode(content);
      device.update({
        sharedFiles: [...device.state.sharedFiles, { mimeType, name, text }],
      });
      return Promise.resolve('shared');
    },
  };
}

function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    clearToken: () => storage.removeItem(FAKE_TOKEN_KEY),
    readToken: () => storage.getItem(FAKE_TOKEN_KEY),
    writeToken: (token) => storage.setItem(FAKE_TOKEN_KEY, token),
  };
}

/** The fakes that the browser preview and Jest share. Each adds its own views, picker and stream. */
export function createFakeServices(
  device: FakeDevice,
  storage: KeyValueStorage,
  findVenue?: FindVenue,
): Omit<
  PlatformServices,
  'dateTimePicker' | 'eventStream' | 'filePicker' | 'PinMap'
> {
  return {
    clipboard: {
      readText: () => Promise.resolve(device.state.clipboardText),
      writeText: (clipboardText) => device.update({ clipboardText }),
    },
    fileSharing: createFakeFileSharing(device),
    geolocation: createFakeGeolocation(device, findVenue),
    links: {
      dialNumber(phoneNumber) {
        device.update({
          dialedNumbers: [...device.state.dialedNumbers, phoneNumber],
        });
        return Promise.resolve(true);
      },
      openUrl(url) {
        device.update({ openedUrls: [...device.state.openedUrls, url] });
        return Promise.resolve(true);
      },
    },
    locale: {
      getCurrency: () => 'USD',
      getRegion: () => 'US',
      getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    network: {
      subscribe(listener) {
        listener(device.state.isOnline);
        return device.subscribe(() => listener(device.state.isOnline));
      },
    },
    push: createFakePushService(device),
    storage,
    tokenStorage: createFakeTokenStorage(storage),
  };
}
