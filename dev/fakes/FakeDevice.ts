import type {
  Coordinates,
  LocationPermission,
  PositionFailure,
  Unsubscribe,
} from '@/platform';

export interface SharedFile {
  mimeType: string;
  name: string;
  /** The content decoded as UTF-8, with its BOM. */
  text: string;
}

/** What the fake services return, and a record of what the app asked of them. */
export interface DeviceState {
  // Inputs
  accuracy: number;
  /** Consumed one for each position read, before `accuracy` applies. */
  accuracySequence: number[];
  isMocked: boolean;
  isOnline: boolean;
  isShareCancelled: boolean;
  notificationsDenied: boolean;
  permission: LocationPermission;
  /** `metersFromVenue` is relative to the location of the user's current shift. */
  position: Coordinates | { metersFromVenue: number };
  positionDelayMs: number;
  positionFailure: null | PositionFailure;

  // Records
  clipboardText: string;
  /** The identifier that the app last requested a code for. */
  codeRecipient: string;
  dialedNumbers: string[];
  openedUrls: string[];
  positionReadCount: number;
  registeredPushToken: null | string;
  settingsOpenCount: number;
  sharedFiles: SharedFile[];
}

export const DEFAULT_COORDINATES: Coordinates = { lat: 40, lng: -74 };

const INITIAL_STATE: DeviceState = {
  accuracy: 10,
  accuracySequence: [],
  clipboardText: '',
  codeRecipient: '',
  dialedNumbers: [],
  isMocked: false,
  isOnline: true,
  isShareCancelled: false,
  notificationsDenied: false,
  openedUrls: [],
  permission: 'granted',
  position: DEFAULT_COORDINATES,
  positionDelayMs: 0,
  positionFailure: null,
  positionReadCount: 0,
  registeredPushToken: null,
  settingsOpenCount: 0,
  sharedFiles: [],
};

export class FakeDevice {
  state: DeviceState;
  private readonly listeners = new Set<() => void>();

  constructor(overrides: Partial<DeviceState> = {}) {
    this.state = { ...INITIAL_STATE, ...overrides };
  }

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  update(changes: Partial<DeviceState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) {
      listener();
    }
  }
}
