import { existsSync } from 'node:fs';
import path from 'node:path';
import { Refusal } from '@tierwalk/domain';
import express, { Router } from 'express';
import { unknownRoute } from '../http/errors';

export const WEB_APP_PATH = '/app';
/** Each file in these has a hash of its content in its name. */
const HASHED_FOLDERS = ['_expo', 'assets'];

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
  return router.get(`${WEB_APP_PATH}{/*screen}`, (_request, response) => {
    if (!existsSync(path.join(folder, 'index.html')))
      throw new Refusal('not_found', { message: 'The web app has not been built for this server.' });
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: folder });
  });
}
