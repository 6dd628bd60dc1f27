// The entry point of debug builds on a phone, a simulator or an emulator.
import { createNativeServices } from '@/platform/native';
import { registerApp } from '@/registerApp';

import { FakeDevice } from './fakes/FakeDevice';
import { createFakePushService } from './fakes/services';

registerApp({
  connection: {
    baseUrl: process.env.CREWPIN_API_URL ?? 'http://localhost:4000',
  },
  services: {
    ...createNativeServices(),
    push: createFakePushService(new FakeDevice()),
  },
});
