import { SERVER_TIME_HEADER } from '@tierwalk/domain';
import { type ApiError, isApiError, isRefusalBody, UNREACHABLE } from './apiError';
import type { Clock } from './clock';

const TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 120_000;

export interface HttpRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Empty values are left out. */
  params?: object;
  /** FormData goes as multipart, and anything else as JSON. */
  body?: unknown;
  /** The reply is a file, given as a Uint8Array. */
  bytes?: boolean;
  timeoutMs?: number;
}

/** Rejects with an ApiError, and with nothing else. */
export type Http = <Reply>(request: HttpRequest, token?: string) => Promise<Reply>;

export type HttpResponse = Pick<Response, 'status' | 'headers' | 'json' | 'arrayBuffer'>;
export type Fetch = (url: string, init: RequestInit) => Promise<HttpResponse>;

function queryOf(params: object = {}): string {
  const given = Object.entries(params).filter(([, value]) => (value ?? '') !== '');
  return given.length > 0
    ? `?${new URLSearchParams(given.map(([name, value]) => [name, String(value)]))}`
    : '';
}

function initOf({ method = 'GET', body }: HttpRequest, token: string | undefined): RequestInit {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  if (body === undefined || body instanceof FormData) return { method, headers, body };
  return { method, headers: { ...headers, 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}

/** Retry-After holds seconds or a date. */
function secondsToWait({ headers }: HttpResponse, clock: Clock): number | undefined {
  const header = headers.get('Retry-After') ?? '';
  const seconds = /^\d+$/.test(header)
    ? Number(header)
    : (Date.parse(header) - Date.parse(clock.now())) / 1000;
  return seconds > 0 ? seconds : undefined;
}

async function errorOf(response: HttpResponse, clock: Clock): Promise<ApiError> {
  const body: unknown = await response.json().catch(() => null);
  const error = isRefusalBody(body) ? { ...body, status: response.status } : UNREACHABLE;
  return { ...error, retryAfterSeconds: secondsToWait(response, clock) };
}

export function createHttp(serverUrl: string, fetch: Fetch, clock: Clock): Http {
  async function exchange(request: HttpRequest, init: RequestInit): Promise<unknown> {
    const correctClock = clock.expectServerTime();
    const response = await fetch(serverUrl + request.url + queryOf(request.params), init);
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime) correctClock(serverTime);
    if (response.status >= 300) throw await errorOf(response, clock);
    // A Wi-Fi login page answers 200 too.
    if (!serverTime) throw UNREACHABLE;
    if (request.bytes) return new Uint8Array(await response.arrayBuffer());
    return response.status === 204 ? null : response.json();
  }

  return async <Reply>(request: HttpRequest, token?: string): Promise<Reply> => {
    const isTransfer = request.bytes || request.body instanceof FormData;
    const timeout = new AbortController();
    const timer = setTimeout(
      () => timeout.abort(),
      request.timeoutMs ?? (isTransfer ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS),
    );
    try {
      return (await exchange(request, { ...initOf(request, token), signal: timeout.signal })) as Reply;
    } catch (error) {
      throw isApiError(error) ? error : UNREACHABLE;
    } finally {
      clearTimeout(timer);
    }
  };
}
