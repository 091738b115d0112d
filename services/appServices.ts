import type { Clock } from './clock';
import type { Http } from './http';
import type { PushGateway } from './pushGateway';
import type { KeyValueStorage } from './shelf';

export type Unsubscribe = () => void;

/** A token with whose it is, in one value, so that it can never be paired with another's saved work. */
export interface Credentials {
  serverUrl: string;
  userId: string;
  token: string;
}

export interface TokenStore {
  read: () => Promise<Credentials | null>;
  write: (credentials: Credentials) => Promise<void>;
  clear: () => Promise<void>;
}

export interface Network {
  /** Only a hint to try the server: a plant's firewall makes the system's own verdict wrong. */
  onChange: (listener: () => void) => Unsubscribe;
}

export interface Foreground {
  isActive: () => boolean;
  onChange: (listener: (active: boolean) => void) => Unsubscribe;
}

/** Where photos wait, by id, until the server has them. Null stands for a file that is gone. */
export interface PhotoFiles {
  keep: (id: string, temporaryUri: string) => Promise<void>;
  uriOf: (id: string) => Promise<string | null>;
  /** The file as this platform's FormData takes it. */
  formPartOf: (id: string) => Promise<Blob | null>;
  remove: (id: string) => Promise<void>;
}

/** The camera and the library. Photos are temporary uris, and there are none when the user cancels. */
export interface PhotoPicker {
  mayUseCamera: () => Promise<boolean>;
  take: () => Promise<string[]>;
  choose: (most: number) => Promise<string[]>;
  /** What was picked while Android had ended the app. */
  recover: () => Promise<string[]>;
  /** Makes an upright JPEG, no larger than the limit. */
  shrink: (uri: string) => Promise<string>;
}

/** The outside world, as an entry hands it to the app. */
export interface AppServices {
  serverUrl: string;
  http: Http;
  clock: Clock;
  tokens: TokenStore;
  storage: KeyValueStorage;
  network: Network;
  foreground: Foreground;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  push?: PushGateway;
  newId: () => string;
}
