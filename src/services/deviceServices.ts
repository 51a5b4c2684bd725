import type { ComponentType } from 'react';
import type { CalendarDate } from '../../domain/calendar';
import type { BankLocation, Coordinates } from '../../domain/locations';
import type { Unsubscribe } from '../types/subscription';
import type { CheckCameraProps } from './checkCamera';

/** The keychain. Reading never prompts the customer. */
export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** AsyncStorage. `setMany` is atomic. Callers encrypt what they write. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type BiometryType =
  'faceId' | 'touchId' | 'fingerprint' | 'face' | 'iris';

export type BiometricResult =
  | 'verified'
  | 'failed'
  | 'cancelled'
  /** The system blocks further attempts for now. */
  | 'lockedOut'
  /** The enrolled fingers or faces differ from those at `enable`. */
  | 'invalidated';

export interface Biometrics {
  /** Resolves to null when there is no sensor or nothing is enrolled. */
  getEnrolledType(): Promise<BiometryType | null>;
  /** Binds unlocking to the enrolled set. Resolves to false on cancel. */
  enable(): Promise<boolean>;
  /** Shows one system prompt. Never rejects. */
  verify(): Promise<BiometricResult>;
  disable(): Promise<void>;
}

/** `inactive` is the app switcher or a system dialog over the app. */
export type AppVisibility = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  watchVisibility(onChange: (visibility: AppVisibility) => void): Unsubscribe;
}

export interface Network {
  isConnected(): Promise<boolean>;
  watchConnection(onChange: (isConnected: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** The wall clock, which the customer can set. */
  getEpochMs(): number;
  /** Never decreases, but may pause while the phone sleeps. */
  getMonotonicMs(): number;
}

export interface ExternalApps {
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  /** Opens the phone's own maps app. */
  openDirections(destination: BankLocation): Promise<void>;
}

export interface Locator {
  /** Prompts if the customer has not decided yet. Never rejects or hangs. */
  getPosition(): Promise<Coordinates | 'denied' | 'unavailable'>;
}

export interface Notifier {
  /** Never prompts. */
  isAllowed(): Promise<boolean>;
  /** Prompts if the customer has not decided yet. Resolves to true if allowed. */
  requestAccess(): Promise<boolean>;
  showNotification(notification: {
    id: string;
    title: string;
    body: string;
  }): Promise<void>;
  /** Also reports a tap that came earlier, such as the one that opened the app. */
  watchTaps(onTap: (notificationId: string) => void): Unsubscribe;
  clearNotifications(): Promise<void>;
}

/** Fills its parent. */
export interface PdfViewProps {
  pdf: Uint8Array;
  onError(): void;
}

export type PhotoSource = 'camera' | 'library';

export type PickedPhoto =
  | { status: 'picked'; jpeg: Uint8Array }
  | { status: 'cancelled' }
  | { status: 'cameraDenied' }
  | { status: 'cameraUnavailable' };

export interface PhotoPicker {
  /** The JPEG is upright, downscaled and re-encoded, so it has no location. */
  pickPhoto(source: PhotoSource): Promise<PickedPhoto>;
}

export interface SharedFile {
  /** A file name with its extension and no directory. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileSharer {
  /** Opens the share sheet. Cancelling is not an error. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that sharing and viewing leave in the cache directory. */
  deleteTemporaryFiles(): Promise<void>;
}

/** The system's date picker, which is open while it is mounted. */
export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onConfirm(date: CalendarDate): void;
  onCancel(): void;
}

export interface ProviderWebViewProps {
  url: string;
  /** Called before each top-level navigation; return false to block it. */
  onShouldLoad(url: string): boolean;
  /** Called when the page opens `url` in a new window. */
  onOpenWindow(url: string): void;
  onLoad(): void;
  onLoadError(): void;
}

export interface DeviceServices {
  secretStore: SecretStore;
  keyValueStore: KeyValueStore;
  biometrics: Biometrics;
  lifecycle: AppLifecycle;
  network: Network;
  clock: Clock;
  externalApps: ExternalApps;
  photoPicker: PhotoPicker;
  /** Prompts if the customer has not decided yet. Resolves to true if allowed. */
  requestCameraAccess(): Promise<boolean>;
  CheckCamera: ComponentType<CheckCameraProps>;
  fileSharer: FileSharer;
  locator: Locator;
  notifier: Notifier;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  ProviderWebView: ComponentType<ProviderWebViewProps>;
  /** The web view loads only URLs that start with one of these. */
  webViewUrlPrefixes: readonly string[];
}
