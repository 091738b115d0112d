import { Refusal, SERVER_TIME_HEADER } from '@tierwalk/domain';
import type { Fetch, HttpResponse } from '@/services/http';

export interface Call {
  /** Such as "GET /findings/42". */
  route: string;
  /** What stands for `:id` in the route's pattern. */
  id: string;
  query: Record<string, string>;
  body: any;
  token?: string;
  /** The server's time. */
  now: string;
}

/** By pattern, such as "GET /findings/:id": a body, or a function that gives one or throws a Refusal. */
export type Replies = Record<string, object | null | ((call: Call) => unknown)>;

export const page = <Item>(items: Item[], next: string | null = null) => ({ items, next });

/** Not Node's Response, whose streams stall under fake timers. */
export function response(
  status: number,
  body: string | Uint8Array,
  headers: Record<string, string> = {},
): HttpResponse {
  return {
    status,
    headers: new Headers(headers),
    json: async () => JSON.parse(String(body)),
    arrayBuffer: async () => new Uint8Array(Buffer.from(body)).buffer,
  };
}

function replyTo(replies: Replies, call: Call): unknown {
  const patterns = call.route in replies ? [call.route] : Object.keys(replies);
  for (const pattern of patterns) {
    const match = new RegExp(`^${pattern.replace(':id', '([^/]+)')}$`).exec(call.route);
    const reply = replies[pattern];
    if (match) return typeof reply === 'function' ? reply({ ...call, id: match[1] ?? '' }) : reply;
  }
  throw new Refusal('not_found');
}

/** Answers as our server would, from `replies`, and notes each call in `calls`. */
export function fetchFrom(replies: Replies, now: () => string, calls: Call[] = []): Fetch {
  return async (address, { method, body, headers }) => {
    const url = new URL(address);
    const call: Call = {
      route: `${method} ${url.pathname}`,
      id: '',
      now: now(),
      query: Object.fromEntries(url.searchParams),
      body: typeof body === 'string' ? JSON.parse(body) : body,
      token: new Headers(headers).get('Authorization')?.replace('Bearer ', ''),
    };
    calls.push(call);
    const ours = { [SERVER_TIME_HEADER]: call.now };
    try {
      const reply = await replyTo(replies, call);
      if (reply instanceof Uint8Array) return response(200, reply, ours);
      return reply ? response(200, JSON.stringify(reply), ours) : response(204, '', ours);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return response(error.status, JSON.stringify(error.body), {
        ...ours,
        'Retry-After': String(error.retryAfterSeconds ?? 0),
      });
    }
  };
}
