import { TextInput, View } from 'react-native';

import type {
  DateTimePickerProps,
  EventStreamOptions,
  KeyValueStorage,
  PickFileResult,
  PinMapProps,
  PlatformServices,
} from '@/platform';

import { FakeDevice, type DeviceState } from '../dev/fakes/FakeDevice';
import { createFakeServices } from '../dev/fakes/services';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getAllKeys: () => Promise.resolve([...items.keys()]),
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    removeItem(key) {
      items.delete(key);
      return Promise.resolve();
    },
    setItem(key, value) {
      items.set(key, value);
      return Promise.resolve();
    },
  };
}

/** Change it with `fireEvent.changeText(screen.getByLabelText('System picker'), value)`. */
function TestPicker({ onChange, value }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label="System picker"
      onChangeText={onChange}
      value={value}
    />
  );
}

/** Move the pin with `fireEvent(screen.getByLabelText(label), 'pinChange', coordinates)`. */
function TestMap({ accessibilityLabel }: PinMapProps) {
  return <View aria-label={accessibilityLabel} />;
}

export function createTestServices(deviceState: Partial<DeviceState> = {}) {
  const device = new FakeDevice(deviceState);
  /** The open event streams. A test calls their `onOpen`, `onEvent` and `onClose`. */
  const streams = new Set<EventStreamOptions>();
  const pickFile = jest.fn((): Promise<PickFileResult> =>
    Promise.resolve({ status: 'cancelled' }),
  );
  const services: PlatformServices = {
    ...createFakeServices(device, createMemoryStorage()),
    dateTimePicker: { Picker: TestPicker, presentation: 'inline' },
    eventStream: {
      openStream(options) {
        streams.add(options);
        return () => streams.delete(options);
      },
    },
    filePicker: { pickFile },
    PinMap: TestMap,
  };
  return { device, pickFile, services, streams };
}
