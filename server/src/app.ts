import { SERVER_TIME_HEADER } from '@tierwalk/domain';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import { catchUp } from './features/planning/replan';
import { replyWithRefusal, unknownRoute } from './http/errors';
import { createRouter } from './http/router';
import { routeTable } from './routeTable';
import { logRequests } from './runtime/log';
import { refusePlainHttp, securityHeaders } from './runtime/transport';
import { webApp } from './runtime/webApp';
import type { Services } from './services';

interface AppOptions {
  /** The folder of the web app's build. */
  webDir?: string;
  /** The proxies whose word is taken for a client's address and protocol. */
  trustedProxies?: string;
  /** What a request passes before it reaches a route. */
  gate?: RequestHandler;
}

/** Replies to writes are small, and sync is the hot path. */
function compressReads(): RequestHandler {
  const compress = compression();
  return (request, response, next) => (request.method === 'GET' ? compress(request, response, next) : next());
}

export function createApp(
  services: Services,
  { webDir, trustedProxies, gate = refusePlainHttp }: AppOptions = {},
): Express {
  const app = express().disable('etag').disable('x-powered-by');
  app.set('trust proxy', trustedProxies ?? false);
  app.use(logRequests(services.log), securityHeaders, (_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, services.clock.now()).setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(gate, compressReads(), createRouter(routeTable(services), { ...services, catchUp }));
  if (webDir) app.use(webApp(webDir));
  return app.use(unknownRoute, replyWithRefusal);
}
