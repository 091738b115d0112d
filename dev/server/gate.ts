import { Refusal, SERVER_TIME_HEADER } from '@tierwalk/domain';
import cors from 'cors';
import { type RequestHandler, Router } from 'express';
import { catchUp } from '../../server/src/features/planning/replan';
import type { Route } from '../../server/src/http/route';
import { createRouter } from '../../server/src/http/router';
import { isLoopbackHost } from '../../server/src/runtime/settings';
import { isFromLoopback } from '../../server/src/runtime/transport';
import type { Services } from '../../server/src/services';

const loopbackOnly: RequestHandler = (request, _response, next) => {
  if (!isFromLoopback(request)) throw new Refusal('not_found');
  next();
};

/** Expo serves the app from another port of this machine. A page from anywhere else may read nothing. */
function allowExpo(lanHost: string | undefined): RequestHandler {
  const isThisMachine = (host = ''): boolean => isLoopbackHost(host) || host === lanHost;
  return cors({
    origin: (origin, answer) => answer(null, isThisMachine(URL.parse(origin ?? '')?.hostname)),
    exposedHeaders: [SERVER_TIME_HEADER, 'Retry-After', 'Content-Disposition'],
    maxAge: 600,
  });
}

/** Stands where production refuses plain HTTP, which a phone on the same network needs, and adds the dev routes. */
export function devGate(services: Services, routes: Route[], lanHost?: string): RequestHandler {
  return Router()
    .use(allowExpo(lanHost))
    .use('/dev', loopbackOnly)
    .use(createRouter(routes, { ...services, catchUp }));
}
