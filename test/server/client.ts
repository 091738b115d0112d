export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, else a Buffer. */
  body: any;
}

/** Calls the API as one person. `send` gives any reply; the others give the body and throw on a refusal. */
export function apiClient(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const { status, headers } = response;
    return {
      status,
      headers,
      body: headers.get('content-type')?.includes('json') ? JSON.parse(bytes.toString()) : bytes,
    };
  }
  const accepted = (method: string) => async (path: string, body?: unknown) => {
    const reply = await send(method, path, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
  return {
    url,
    token,
    send,
    get: accepted('GET'),
    post: accepted('POST'),
    put: accepted('PUT'),
    patch: accepted('PATCH'),
    delete: accepted('DELETE'),
  };
}

export type ApiClient = ReturnType<typeof apiClient>;
