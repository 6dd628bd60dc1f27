// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import * as FileSystem from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import * as DocumentPicker from '@react-native-documents/picker';
import * as Keychain from 'react-native-keychain';
import { getCountry, getCurrencies, getTimeZone } from 'react-native-localize';
import Permissions from 'react-native-permissions';
import Share from 'react-native-share';

import type { KeyValueStorage, PlatformServices, PushService } from '../types';
import { dateTimePickerService } from './dateTimePicker';
import { eventStreamService } from './eventStream';
import { createFilePickerService } from './filePicker';
import { createFileSharingService } from './fileSharing';
import { createGeolocationService } from './geolocation';
import { linkService } from './links';
import { createNetworkService } from './network';
import { PinMap } from './PinMap';
import { createTokenStorage } from './tokenStorage';

/** No push vendor is integrated, so no device has a token. */
const pushService: PushService = {
  register: () => Promise.resolve(null),
  unregister: () => Promise.resolve(),
};

function createKeyValueStorage(): KeyValueStorage {
  const database = createAsyncStorage('crewpin');
  return {
    getAllKeys: () => database.getAllKeys(),
    getItem: (key) => database.getItem(key),
    removeItem: (key) => database.removeItem(key),
    setItem: (key, value) => database.setItem(key, value),
  };
}

export function createNativeServices(): PlatformServices {
  const storage = createKeyValueStorage();
  return {
    clipboard: {
      readText: () => Clipboard.getString(),
      writeText: (text) => Clipboard.setString(text),
    },
    dateTimePicker: dateTimePickerService,
    eventStream: eventStreamService,
    filePicker: createFilePickerService(DocumentPicker, FileSystem),
    fileSharing: createFileSharingService(FileSystem, Share),
    geolocation: createGeolocationService(Geolocation, Permissions),
    links: linkService,
    locale: {
      getCurrency: () => getCurrencies()[0] ?? 'USD',
      getRegion: getCountry,
      getTimeZone,
    },
    network: createNetworkService(NetInfo),
    PinMap,
    push: pushService,
    storage,
    tokenStorage: createTokenStorage(Keychain, storage),
  };
}
