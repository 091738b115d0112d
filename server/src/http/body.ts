import { LIMITS, Refusal } from '@tierwalk/domain';
import express, { type Request, type RequestHandler, type Response } from 'express';
import multer, { MulterError } from 'multer';
import type { Route } from './route';

const MAX_DEPTH = 8;
const MAX_KEYS = 200;
// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

export function storableText(text: string): string {
  return text.replace(UNSTORABLE, '');
}

/** Also drops keys such as `constructor`, which yup would take for fields of its schema. */
function clean(value: unknown, depth = 0): unknown {
  if (typeof value === 'string') return storableText(value);
  if (typeof value !== 'object' || value === null) return value;
  if (depth > MAX_DEPTH) throw new Refusal('malformed');
  if (Array.isArray(value)) return value.map((item) => clean(item, depth + 1));
  const keys = Object.keys(value);
  if (keys.length > MAX_KEYS) throw new Refusal('malformed');
  const cleaned: Record<string, unknown> = {};
  for (const key of keys) if (!(key in cleaned)) cleaned[key] = clean(Reflect.get(value, key), depth + 1);
  return cleaned;
}

function unreadable(error: unknown, { upload }: Route): Refusal {
  if (upload) {
    return error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new Refusal('too_large', { message: upload.tooLarge, fields: { file: upload.tooLarge } })
      : new Refusal('malformed', {
          message: 'The upload could not be read. Send one file, in the part named “file”.',
        });
  }
  return new Refusal(
    error instanceof Error && 'status' in error && error.status === 413 ? 'too_large' : 'malformed',
  );
}

function parserFor({ upload }: Route): RequestHandler {
  if (!upload) return express.raw({ type: () => true, limit: LIMITS.jsonBytes });
  // With nesting, a field named `id[4000000000]` would be read as a list of that length.
  const limits = { fileSize: upload.maxBytes, files: 1, fields: 10, fieldNestingDepth: 0 };
  return multer({ defParamCharset: 'utf8', limits }).single('file');
}

/** Returns a function that reads a request's input: its query, its JSON or its form fields. */
export function inputReader(
  route: Route,
): (request: Request, response: Response) => Promise<{ input: unknown; rawBody: Buffer }> {
  const parse = parserFor(route);
  const none = Buffer.alloc(0);
  return async (request, response) => {
    if (route.method === 'get') {
      const given = Object.entries(request.query).filter(([, value]) => value !== '');
      return { input: clean(Object.fromEntries(given)), rawBody: none };
    }
    try {
      await new Promise((resolve, reject) =>
        parse(request, response, (error) => (error ? reject(error) : resolve(null))),
      );
      const body: unknown = request.body;
      if (!Buffer.isBuffer(body)) return { input: clean(body ?? {}), rawBody: none };
      return { input: clean(JSON.parse(body.toString() || '{}')), rawBody: body };
    } catch (error) {
      throw unreadable(error, route);
    }
  };
}
