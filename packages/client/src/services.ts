import type { LibraryStorage } from './storage';

export type Unsubscribe = () => void;

/** Small values that belong to this device. */
export interface Preferences {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
}

/** Where the sign-in token is kept. A token that cannot be read counts as none. */
export interface Keychain {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface Network {
  /** Reports the present state as soon as it is known, then every change. */
  watch: (listener: (online: boolean) => void) => Unsubscribe;
}

/** A file that the user chose. It stays readable until the app closes. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** A `file:` address on a phone, a `blob:` one in a browser. */
  uri: string;
  /** The whole file, or only its first bytes. */
  read: (maxBytes?: number) => Promise<Uint8Array>;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  localPath: string;
  onProgress: (bytes: number) => void;
  signal: AbortSignal;
}

/** The device's own copies of attachments, each under a relative `localPath`. */
export interface FileStore {
  keep: (file: PickedFile, localPath: string) => Promise<void>;
  /** Does nothing when there is no such file. */
  remove: (localPath: string) => Promise<void>;
  list: () => Promise<string[]>;
  readStart: (localPath: string, maxBytes: number) => Promise<Uint8Array>;
  /** An address that the audio player and the PDF view can open. */
  uriOf: (localPath: string) => Promise<string>;
  /** Posts the file as the multipart field `file`. Rejects only when no answer came. */
  upload: (transfer: Transfer & { mimeType: string }) => Promise<{ status: number; body: string }>;
  /** Stores the file only when the status is 200 and all of it came. Rejects when the transfer broke. */
  download: (transfer: Transfer) => Promise<{ status: number }>;
}

export interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

/** All that the shared stores need from the place where they run. */
export interface ClientServices {
  openStorage: () => Promise<LibraryStorage>;
  preferences: Preferences;
  keychain: Keychain;
  network: Network;
  files: FileStore;
  fetch: (url: string, request: HttpRequest) => Promise<Pick<Response, 'ok' | 'status' | 'text'>>;
  /** The API's address unless the user names another, and whether plain http is allowed. */
  server: { defaultUrl: string; allowsHttp: boolean };
  /** A random UUID. */
  newId: () => string;
  now: () => number;
}
