import type { Scene } from '../scene';

export interface ExampleRequest {
  /** For the path's `:id`. */
  id?: string;
  query?: object;
  /** JSON, or the form's fields beside a file. */
  body?: object;
  file?: Buffer;
  /** Gives the headers that vouch for a body. */
  sign?: (body: Buffer) => Record<string, string>;
  /** In place of the token of the scene's admin or auditor. */
  token?: string;
}

interface Example {
  /** The least that a caller must be. `account` is anyone signed in, with or without a plant. */
  who: 'public' | 'account' | 'auditor' | 'admin';
  /** Makes a request that the route accepts. */
  make: (scene: Scene) => ExampleRequest | Promise<ExampleRequest>;
}

export type Examples = Record<string, Example>;

const openTo =
  (who: Example['who']) =>
  (make: Example['make'] = () => ({})): Example => ({ who, make });

export const forPublic = openTo('public');
export const forAccounts = openTo('account');
export const forAuditors = openTo('auditor');
export const forAdmins = openTo('admin');
