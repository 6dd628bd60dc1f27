import type {
  FilePickerService,
  KeyValueStorage,
  PlatformServices,
} from '@/platform';
import { eventStreamService } from '@/platform/native/eventStream';

import type { FakeDevice } from '../fakes/FakeDevice';
import { createFakeServices } from '../fakes/services';
import { findCurrentVenue } from './findVenue';
import { PreviewMap } from './PreviewMap';
import { PreviewPicker } from './PreviewPicker';

/** sessionStorage gives each browser tab its own user. */
const tabStorage: KeyValueStorage = {
  getAllKeys: () => Promise.resolve(Object.keys(sessionStorage)),
  getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
  removeItem(key) {
    sessionStorage.removeItem(key);
    return Promise.resolve();
  },
  setItem(key, value) {
    sessionStorage.setItem(key, value);
    return Promise.resolve();
  },
};

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

const filePicker: FilePickerService = {
  async pickFile({ maxBytes }) {
    const file = await chooseFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    return file.size > maxBytes
      ? { name: file.name, status: 'too_large' }
      : {
          file: { bytes: await file.arrayBuffer(), name: file.name },
          status: 'picked',
        };
  },
};

export function createPreviewServices(device: FakeDevice): PlatformServices {
  return {
    ...createFakeServices(device, tabStorage, findCurrentVenue),
    dateTimePicker: { Picker: PreviewPicker, presentation: 'inline' },
    // The phone's adapter needs only XMLHttpRequest.
    eventStream: eventStreamService,
    filePicker,
    PinMap: PreviewMap,
  };
}
