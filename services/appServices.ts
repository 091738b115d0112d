import type { Clock } from './clock';
import type { Http } from './http';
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

/** The outside world, as an entry hands it to the app. */
export interface AppServices {
  serverUrl: string;
  http: Http;
  clock: Clock;
  tokens: TokenStore;
  storage: KeyValueStorage;
  network: Network;
  foreground: Foreground;
  newId: () => string;
}
