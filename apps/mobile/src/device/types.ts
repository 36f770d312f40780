import type { ClientServices, PickedFile, Unsubscribe } from '@downstage/client';
import type { AudioPlayer } from '@downstage/client/playback';
import type { PedalPress } from '@downstage/core/pedal';
import type { ComponentType } from 'react';
import type { SqlDriver } from '../database/driver';

export type PickResult =
  { outcome: 'picked'; files: PickedFile[] } | { outcome: 'cancelled' } | { outcome: 'denied' };

export interface FilePicker {
  /** `any` is for charts and spreadsheets, whose types the systems report too unreliably to filter by. */
  pick: (options: { kind: 'mp3' | 'pdf' | 'any'; multiple: boolean }) => Promise<PickResult>;
}

/** Fills its parent with one page of a local file. */
export interface PdfViewProps {
  uri: string;
  /** Counted from 1. */
  page: number;
  onLoad: (pageCount: number) => void;
  onError: () => void;
}

/** Fills its parent with a web page. */
export interface WebViewProps {
  url: string;
  onError: () => void;
}

export interface Pedal {
  /** One listener at a time: a new one replaces the last. Bounces and repeats are passed on. */
  listen: (listener: (press: PedalPress) => void) => Unsubscribe;
}

export interface CloudEntry {
  id: string;
  name: string;
  path: string;
  isFolder: boolean;
  sizeBytes: number;
}

export interface CloudFiles {
  /** Resolves to false when the user denies authorization. */
  connect: () => Promise<boolean>;
  disconnect: () => Promise<void>;
  /** The top folder's path is ''. */
  list: (path: string) => Promise<CloudEntry[]>;
  download: (id: string) => Promise<PickedFile>;
}

/** Everything that the app needs from the device. Each entry point hands in its own. */
export interface DeviceServices extends Omit<ClientServices, 'openStorage'> {
  openDatabase: () => Promise<SqlDriver>;
  filePicker: FilePicker;
  audio: AudioPlayer;
  PdfView: ComponentType<PdfViewProps>;
  WebView: ComponentType<WebViewProps>;
  /** Closing the sheet without sharing is not a failure. */
  shareSheet: {
    shareText: (message: { title: string; text: string }) => Promise<void>;
    shareFile: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
  };
  clipboard: { read: () => Promise<string>; write: (text: string) => Promise<void> };
  setKeepAwake: (awake: boolean) => void;
  pedal: Pedal;
  openSystemSettings: () => Promise<void>;
  /** Without one, Dropbox is reached through the system's file picker. */
  cloudFiles: CloudFiles | null;
}
