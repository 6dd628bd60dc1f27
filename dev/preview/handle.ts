import type { ScreenTarget } from '@/navigation/types';

import type { DeviceState, FakeDevice } from '../fakes/FakeDevice';

/** Set before the page loads, to override the preview's defaults. */
export interface PreviewConfig {
  apiUrl?: string;
  device?: Partial<DeviceState>;
  /** The phone's text size setting: 2 is 200%. */
  fontScale?: number;
}

/** How the control panel and end-to-end tests drive the app's fakes. */
export interface PreviewHandle {
  device: FakeDevice;
  isNavigationReady: () => boolean;
  openScreen: (...target: ScreenTarget) => void;
  /** Refetches as the app does when it returns to the foreground. */
  refetchQueries: () => void;
}

declare global {
  var crewpinPreview: PreviewHandle;
  var crewpinPreviewConfig: PreviewConfig | undefined;
  /** Set by the page that frames the app. */
  var onCrewpinPreviewStart: ((handle: PreviewHandle) => void) | undefined;
}
