import { existsSync } from 'node:fs';
import path from 'node:path';
import { Refusal } from '@tierwalk/domain';
import express, { type ErrorRequestHandler, Router } from 'express';
import { unknownRoute } from '../http/errors';

export const WEB_APP_PATH = '/app';
/** Each file in these has a hash of its content in its name. */
const HASHED_FOLDERS = ['_expo', 'assets'];

/** A condition or a range that a file does not meet is the client's concern, not a fault. */
const unmetCondition: ErrorRequestHandler = (error: { status?: number }, _request, response, next) =>
  error.status === 412 || error.status === 416
    ? response.set('Cache-Control', 'no-store').sendStatus(error.status)
    : next(error);

/** Serves Expo's web export. Any path that is no file is one of the app's screens. */
export function webApp(folder: string): Router {
  const router = Router().get('/', (_request, response) => response.redirect(`${WEB_APP_PATH}/`));
  const files = (root: string, caching: string): express.Handler =>
    express.static(root, { setHeaders: (response) => response.setHeader('Cache-Control', caching) });

  for (const name of HASHED_FOLDERS) {
    const forGood = files(path.join(folder, name), 'public, max-age=31536000, immutable');
    router.use(`${WEB_APP_PATH}/${name}`, forGood, unknownRoute);
  }
  router.use(WEB_APP_PATH, files(folder, 'no-cache'));
  router.get(`${WEB_APP_PATH}{/*screen}`, (_request, response) => {
    if (!existsSync(path.join(folder, 'index.html')))
      throw new Refusal('not_found', { message: 'The web app has not been built for this server.' });
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: folder });
  });
  return router.use(unmetCondition);
}
