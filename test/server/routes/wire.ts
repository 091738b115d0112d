// Requests as bytes. `fetch` would tidy up, or refuse to send, much of what these tests send.
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { EXAMPLES } from './examples';
import type { ExampleRequest } from './examples/types';
import type { Scene } from './scene';

export interface Wire {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: Buffer;
}

/** A reply that takes longer counts as a hang, even on a slow and busy machine. */
const HANGS_AFTER = 45_000;

/** A route's example, as the least privileged person who may send it. */
export async function exampleFor(route: string, scene: Scene): Promise<ExampleRequest> {
  const { who, make } = EXAMPLES[route]!;
  const { token } = who === 'admin' ? scene.admin : scene.auditor;
  return { token: who === 'public' ? undefined : token, ...(await make(scene)) };
}

const textFields = (fields: unknown) =>
  Object.entries(fields ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);

function encodeBody({ body, file }: ExampleRequest): Response {
  if (!file) return body === undefined ? new Response() : Response.json(body);
  const form = new FormData();
  for (const [name, value] of textFields(body)) form.append(name!, value!);
  form.append('file', new Blob([file]), 'upload.csv');
  return new Response(form);
}

export async function toWire(route: string, request: ExampleRequest): Promise<Wire> {
  const [method, pattern] = route.split(' ') as [string, string];
  const encoded = encodeBody(request);
  const body = Buffer.from(await encoded.arrayBuffer());
  return {
    method,
    path: `${pattern.replace(':id', () => request.id!)}?${new URLSearchParams(textFields(request.query))}`,
    headers: {
      ...Object.fromEntries(encoded.headers),
      ...(request.token && { authorization: `Bearer ${request.token}` }),
      ...request.sign?.(body),
    },
    body,
  };
}

/** Any success reads as 200. A batch reads as its first refused item. */
export async function transmit(url: string, { body, headers, ...wire }: Wire) {
  const options = { ...wire, headers: { ...headers, 'content-length': body.length } };
  const request = http.request(url, { ...options, signal: AbortSignal.timeout(HANGS_AFTER) });
  // The server may refuse, and hang up, while a body is still on its way.
  const [reply] = await once(request.on('error', () => undefined).end(body), 'response');
  const text = (await buffer(reply)).toString();
  const json = text.startsWith('{') ? JSON.parse(text) : {};
  const statuses: number[] = json.results?.map(({ status }: any) => status) ?? [reply.statusCode];
  const codes: (string | undefined)[] = json.results?.map(({ body }: any) => body.code) ?? [json.code];
  const refused = statuses.findIndex((status) => status >= 300);
  return { status: statuses[refused] ?? 200, code: codes[refused], text };
}
