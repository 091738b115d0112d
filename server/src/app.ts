import { SERVER_TIME_HEADER } from '@tierwalk/domain';
import express, { type Express } from 'express';
import { pinoHttp } from 'pino-http';
import { catchUp } from './features/planning/replan';
import { replyWithRefusal, unknownRoute } from './http/errors';
import { createRouter } from './http/router';
import { routeTable } from './routeTable';
import type { Services } from './services';

export function createApp(services: Services): Express {
  const app = express().disable('etag').disable('x-powered-by');
  app.use(pinoHttp({ logger: services.log, serializers: { req: ({ id, method }) => ({ id, method }) } }));
  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, services.clock.now()).setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter(routeTable(services), { ...services, catchUp }));
  return app.use(unknownRoute, replyWithRefusal);
}
