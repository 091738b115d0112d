import { hasExpired, type Instant, isId, Refusal } from '@tierwalk/domain';
import { type Request, type RequestHandler, type Response, Router } from 'express';
import type { Knex } from 'knex';
import { againAfterClash } from '../db/clashes';
import { inPlant, type PlantRow } from '../db/plantTransaction';
import type { Clock } from '../time/clock';
import { authenticate } from './authenticate';
import { inputReader } from './body';
import { Download } from './download';
import type { AccountContext, RequestFacts, Route } from './route';

interface RouterServices {
  db: Knex;
  clock: Clock;
  /** Does the planning that has fallen due, so that no reply depends on a job having run. */
  catchUp: (db: Knex, plant: PlantRow, now: Instant) => Promise<void>;
  sendMailSoon: () => void;
}

const SNAPSHOT: Knex.TransactionConfig = { isolationLevel: 'repeatable read', readOnly: true };

function admit(
  route: Route,
  { actor, plant }: Pick<AccountContext, 'actor' | 'plant'>,
  now: Instant,
): PlantRow {
  if (!plant) throw new Refusal('no_plant');
  if (route.access === 'admin' && actor.role !== 'admin') throw new Refusal('admin_only');
  if (route.method !== 'get' && !route.openWhenExpired && hasExpired(plant, now))
    throw new Refusal('plant_expired');
  return plant;
}

function pathId({ params: { id } }: Request): string {
  if (typeof id !== 'string') return '';
  if (!isId(id)) throw new Refusal('not_found');
  return id.toLowerCase();
}

async function reply(response: Response, result: unknown): Promise<void> {
  if (result instanceof Download) await result.sendTo(response);
  else if (result === undefined) response.status(204).end();
  else response.json(result);
}

function serve(route: Route, { db, clock, catchUp, sendMailSoon }: RouterServices): RequestHandler {
  const readInput = inputReader(route);

  async function run(request: Request, response: Response, onMail: () => void): Promise<unknown> {
    const now = clock.now();
    // A body is read only once its sender has been let in.
    const read = async (): Promise<[RequestFacts, unknown]> => {
      const id = pathId(request);
      const { input, rawBody } = await readInput(request, response);
      const { headers, file, ip = '' } = request;
      return [{ id, ip, headers, file, rawBody, sendMailSoon: onMail }, input];
    };
    if (route.access === 'public') {
      const [facts, input] = await read();
      return route.handle({ ...facts, db, now }, input);
    }
    const session = await authenticate(db, request.headers.authorization, now);
    if (route.access === 'account') {
      const [facts, input] = await read();
      return route.handle({ ...facts, ...session, db, now }, input);
    }

    const plant = admit(route, session, now);
    const [facts, input] = await read();
    if (!route.skipsCatchUp) await catchUp(db, plant, now);
    const transact = (): Promise<unknown> =>
      inPlant(
        db,
        plant,
        now,
        async (scope) => {
          const result = await route.handle(Object.assign(facts, session, scope), input);
          if (result instanceof Download && result.streams) await reply(response, result);
          return result;
        },
        route.snapshot ? SNAPSHOT : undefined,
      );
    return route.lane ? route.lane(transact) : againAfterClash(transact);
  }

  return async (request, response) => {
    let mailWaits = false;
    const result = await run(request, response, () => (mailWaits = true));
    if (mailWaits) sendMailSoon();
    if (!response.headersSent && !response.destroyed) await reply(response, result);
  };
}

export function createRouter(routes: readonly Route[], services: RouterServices): Router {
  const router = Router();
  for (const route of routes) router[route.method](route.path, serve(route, services));
  return router;
}
