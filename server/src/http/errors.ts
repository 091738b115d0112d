import { Refusal } from '@tierwalk/domain';
import type { ErrorRequestHandler, RequestHandler } from 'express';

export const unknownRoute: RequestHandler = () => {
  throw new Refusal('not_found');
};

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Express throws this for a path with a broken percent escape.
  return new Refusal(error instanceof URIError ? 'not_found' : 'server_error');
}

export const replyWithRefusal: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const refusal = asRefusal(error);
  if (refusal.code === 'server_error') request.log.error({ err: error }, 'request failed');
  if (response.headersSent) {
    // A download that broke off must not look whole.
    response.destroy();
    return;
  }
  if (refusal.retryAfterSeconds) response.set('Retry-After', String(refusal.retryAfterSeconds));
  response.removeHeader('Content-Disposition');
  response.status(refusal.status).type('json').json(refusal.body);
};
