import { createNavigationContainerRef } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { getAdapter, type AxiosAdapter } from 'axios';
import { AppRegistry } from 'react-native';

import type { RootStackParamList } from '@/navigation/types';
import { APP_NAME, registerApp } from '@/registerApp';

import { FakeDevice } from '../fakes/FakeDevice';
import { openScreen } from '../openScreen';
import { API_URL } from './apiUrl';
import { simulateFontScale } from './fontScale';
import { createPreviewServices } from './services';

/** Sends requests as usual, and tells the control panel whose code to show. */
function createRecordingAdapter(device: FakeDevice): AxiosAdapter {
  const sendRequest = getAdapter('xhr');
  return (config) => {
    if (config.url === '/auth/code') {
      const body = JSON.parse(String(config.data)) as { identifier: string };
      device.update({ codeRecipient: body.identifier });
    }
    return sendRequest(config);
  };
}

export function startApp(rootTag: HTMLElement): void {
  const device = new FakeDevice({
    position: { metersFromVenue: 40 },
    ...globalThis.crewpinPreviewConfig?.device,
  });
  const navigationRef = createNavigationContainerRef<RootStackParamList>();

  globalThis.crewpinPreview = {
    device,
    isNavigationReady: () => navigationRef.isReady(),
    openScreen: (...target) => openScreen(navigationRef, ...target),
    refetchQueries: () => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    },
  };
  document.body.classList.toggle('framed', window.frameElement !== null);
  (window.parent as unknown as typeof globalThis).onCrewpinPreviewStart?.(
    crewpinPreview,
  );

  const fontScale = globalThis.crewpinPreviewConfig?.fontScale;
  if (fontScale !== undefined) {
    simulateFontScale(fontScale);
  }

  registerApp({
    connection: { adapter: createRecordingAdapter(device), baseUrl: API_URL },
    navigationRef,
    services: createPreviewServices(device),
  });
  AppRegistry.runApplication(APP_NAME, { rootTag });
}
