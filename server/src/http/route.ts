import type { IncomingHttpHeaders } from 'node:http';
import { type Instant, parseInput, type User } from '@tierwalk/domain';
import type { Knex } from 'knex';
import type { Limit } from 'p-limit';
import type { AnySchema, InferType } from 'yup';
import type { PlantRow, PlantScope } from '../db/plantTransaction';

export interface RequestFacts {
  /** The path's `:id`, known to be a UUID. Empty on a route without one. */
  id: string;
  ip: string;
  headers: IncomingHttpHeaders;
  /** The part named `file`, on a route with `upload`. */
  file: Express.Multer.File | undefined;
  /** A JSON body's bytes as they were sent, for checking a signature. */
  rawBody: Buffer;
  /** Has waiting mail sent once this request has committed, rather than at the next tick. */
  sendMailSoon: () => void;
}

export interface PublicContext extends RequestFacts {
  db: Knex;
  now: Instant;
}

export interface AccountContext extends PublicContext {
  actor: User;
  plant: PlantRow | null;
  tokenHash: string;
}

/** What a feature's logic needs to act for someone. */
export interface ActorScope extends PlantScope {
  actor: User;
}

/** For a change that someone may have to be told of. */
export type ChangeScope = ActorScope & Pick<RequestFacts, 'sendMailSoon'>;

export interface MemberContext extends RequestFacts, ActorScope {
  tokenHash: string;
}

interface Contexts {
  /** Anyone. */
  public: PublicContext;
  /** Anyone signed in, with or without a plant. */
  account: AccountContext;
  /** Anyone in a plant. The handler runs in that plant's transaction. */
  member: MemberContext;
  admin: MemberContext;
}

type Access = keyof Contexts;

interface Options<A extends Access> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: A;
  /** A write that an expired plant may still make, or whose handler judges that item by item. */
  openWhenExpired?: boolean;
  /** Takes a device's work, so it does not wait for the plant's audits to be brought up to date. */
  skipsCatchUp?: boolean;
  /** Reads from one read-only snapshot, so that figures from several queries agree. */
  snapshot?: boolean;
  /** Holds its transaction for long, so it waits here for its turn before it takes a connection. */
  lane?: Limit;
  /** Takes multipart form data with one file, and says this of a larger one. */
  upload?: { maxBytes: number; tooLarge: string };
}

export type Route = {
  [A in Access]: Options<A> & {
    input?: AnySchema;
    handle: (context: Contexts[A], input: unknown) => Promise<unknown>;
  };
}[Access];

/**
 * Declares a route. `input` reads the query of a GET and the body of the rest.
 * A handler returns JSON, a `Download`, or nothing for 204, and throws a `Refusal` to say no.
 */
export function route<A extends Access, S extends AnySchema = AnySchema>({
  handler,
  ...options
}: Options<A> & {
  input?: S;
  handler: (context: Contexts[A], input: InferType<S>) => Promise<unknown>;
}): Route {
  // The router builds the context that `access` names.
  const handle = async (context: Contexts[Access], input: unknown): Promise<unknown> =>
    handler(context as Contexts[A], options.input && parseInput(options.input, input));
  return { ...options, handle } as Route;
}
