import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** The body of a check-in or check-out request. */
export interface Position extends Coordinates {
  /** Horizontal accuracy in meters. */
  accuracy: number;
  mocked: boolean;
}

/**
 * `approximate`: the user granted location without precision.
 * `denied`: not granted, and the system can still show its prompt.
 * `blocked`: only the system settings can grant it.
 */
export type LocationPermission =
  'approximate' | 'blocked' | 'denied' | 'granted';

export type PositionFailure =
  | 'approximate'
  | 'permission_denied'
  | 'services_off'
  | 'stale'
  | 'timeout'
  | 'unavailable';

export type PositionResult =
  { failure: PositionFailure; ok: false } | { ok: true; position: Position };

export interface GeolocationService {
  /** Reads the permission without a prompt. */
  checkPermission: () => Promise<LocationPermission>;
  /** Opens the system settings page that resolves `failure`. */
  openSettings: (failure?: PositionFailure) => Promise<void>;
  /** Prompts for permission when needed, then reads one fresh fix. Never rejects. */
  readPosition: () => Promise<PositionResult>;
}

export interface TokenStorage {
  clearToken: () => Promise<void>;
  readToken: () => Promise<null | string>;
  writeToken: (token: string) => Promise<void>;
}

/** Unencrypted storage for preferences and the query cache. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<null | string>;
  removeItem: (key: string) => Promise<void>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface PushService {
  /** Resolves to the device token, or null when notifications are denied or unavailable. */
  register: () => Promise<null | string>;
  unregister: (token: string) => Promise<void>;
}

export interface ExportedFile {
  /** Bytes are written unchanged, which keeps a BOM. A string is written as UTF-8. */
  content: ArrayBuffer | string;
  mimeType: string;
  name: string;
}

export interface FileSharingService {
  clearExportedFiles: () => Promise<void>;
  /** Writes the file and opens the share sheet. */
  shareFile: (file: ExportedFile) => Promise<'cancelled' | 'shared'>;
}

export interface PickedFile {
  bytes: ArrayBuffer;
  name: string;
}

export type PickFileResult =
  | { file: PickedFile; status: 'picked' }
  | { name: string; status: 'too_large' }
  | { status: 'cancelled' };

export interface FilePickerService {
  /** A file above `maxBytes` is not read. Rejects when the file is unreadable. */
  pickFile: (options: { maxBytes: number }) => Promise<PickFileResult>;
}

export interface ClipboardService {
  readText: () => Promise<string>;
  writeText: (text: string) => void;
}

export interface LinkService {
  /** Opens the dialer. Resolves to false when the device cannot place calls. */
  dialNumber: (phoneNumber: string) => Promise<boolean>;
  /** Resolves to false when no installed app handles `url`. */
  openUrl: (url: string) => Promise<boolean>;
}

export interface NetworkService {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface LocaleService {
  /** ISO 4217 code. */
  getCurrency: () => string;
  /** ISO 3166-1 alpha-2 code. */
  getRegion: () => string;
  /** IANA name. */
  getTimeZone: () => string;
}

export interface EventStreamOptions {
  /** SSE event names to receive. An unnamed event is `message`. */
  eventNames: readonly string[];
  headers: Record<string, string>;
  /** Called once, when the stream fails or the server ends it. */
  onClose: () => void;
  onEvent: (event: { data: string; name: string }) => void;
  onOpen: () => void;
  url: string;
}

export interface EventStreamService {
  /** Opens one SSE connection. Reconnecting is the caller's job. */
  openStream: (options: EventStreamOptions) => Unsubscribe;
}

export interface PinMapProps {
  accessibilityLabel: string;
  /** Six-digit hex color of the pin and the circle. */
  color: string;
  colorScheme: 'dark' | 'light';
  /** The center while `pin` is null. */
  fallbackCenter?: Coordinates;
  /** Called after a tap or a drag. Without it the map is read-only. */
  onPinChange?: (pin: Coordinates) => void;
  pin: Coordinates | null;
  radiusM: number;
  style?: StyleProp<ViewStyle>;
}

/** Values are wall-clock strings: `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
export interface DateTimePickerProps {
  /** Six-digit hex color of the selection. */
  color: string;
  colorScheme: 'dark' | 'light';
  maximumDate?: string;
  minimumDate?: string;
  mode: 'date' | 'time';
  /** Inline: called on each change. Dialog: called once, on OK. */
  onChange: (value: string) => void;
  /** Dialog only: called on Cancel. */
  onDismiss: () => void;
  value: string;
}

export interface DateTimePickerService {
  Picker: ComponentType<DateTimePickerProps>;
  /**
   * `dialog` (Android): mounting Picker opens a system dialog; unmount it in onChange and onDismiss.
   * `inline` (iOS): Picker is a view, to be placed in a sheet with a Done button.
   */
  presentation: 'dialog' | 'inline';
}

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface PlatformServices {
  clipboard: ClipboardService;
  dateTimePicker: DateTimePickerService;
  eventStream: EventStreamService;
  filePicker: FilePickerService;
  fileSharing: FileSharingService;
  geolocation: GeolocationService;
  links: LinkService;
  locale: LocaleService;
  network: NetworkService;
  PinMap: ComponentType<PinMapProps>;
  push: PushService;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
}
