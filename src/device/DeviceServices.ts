import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { ColorScheme } from '../constants/theme';
import type { Point } from '../utils/geo';
import type { DatePickerProps, MapViewProps, PdfViewProps } from './componentProps';

export type Unsubscribe = () => void;

export interface Keychain {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `values` or none. */
  setMany(values: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Network {
  /** Calls `listener` with the current state and then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
  sendRequest: AxiosAdapter;
  openSocket(url: string): WebSocket;
}

export interface AppFocus {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SystemAppearance {
  getScheme(): ColorScheme;
  subscribe(listener: () => void): Unsubscribe;
  /** Applies `scheme` to native controls. Null follows the system. */
  overrideScheme(scheme: ColorScheme | null): void;
}

export interface CalendarEntry {
  title: string;
  startsAt: string;
  endsAt: string;
  location: string;
}

export interface Calendar {
  requestPermission(): Promise<boolean>;
  hasEntry(entryId: string): Promise<boolean>;
  /** Updates `entryId`, or creates an entry when it is undefined. Returns the entry's id. */
  saveEntry(entry: CalendarEntry, entryId?: string): Promise<string>;
}

export interface Geolocation {
  requestPermission(): Promise<boolean>;
  /** Rejects when no position is available in time. */
  getCurrentPoint(): Promise<Point>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Handed to the tap listener. */
  data: Record<string, string>;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces the scheduled notification that has the same id. */
  scheduleNotification(notification: LocalNotification, fireAt: Date): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): Unsubscribe;
}

export interface PickedFile {
  name: string;
  /** In bytes. Null when the picker does not report it. */
  size: number | null;
  appendTo(form: FormData, fieldName: string): void;
}

/** Each picker resolves to null when the user cancels. */
export interface Pickers {
  pickImage(): Promise<PickedFile | null>;
  pickDocument(kind: 'pdf' | 'any'): Promise<PickedFile | null>;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** A download rejects unless the response's content type is `mimeType`. */
export interface Files {
  /** Returns the local URI of `fileName`, downloading it only if it is not cached. */
  cacheFile(download: Download, mimeType: string): Promise<string>;
  clearCache(): Promise<void>;
  /** Downloads a file and lets the user choose where to save it. False when they cancel. */
  exportFile(download: Download, mimeType: string): Promise<boolean>;
}

export interface Sharing {
  shareMessage(title: string, message: string): Promise<void>;
  copyText(text: string): void;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Also reports the URL that launched the app. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Locale {
  uses24HourClock(): boolean;
  usesMetricSystem(): boolean;
}

/** Everything native that the app uses. */
export interface DeviceServices {
  platform: 'ios' | 'android';
  keychain: Keychain;
  storage: KeyValueStorage;
  network: Network;
  appFocus: AppFocus;
  appearance: SystemAppearance;
  calendar: Calendar;
  geolocation: Geolocation;
  notifications: Notifications;
  pickers: Pickers;
  files: Files;
  sharing: Sharing;
  links: Links;
  locale: Locale;
  /** Null when this build cannot show maps. */
  MapView: ComponentType<MapViewProps> | null;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
