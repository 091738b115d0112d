import { setTimeout as pause } from 'node:timers/promises';
import { Logger, run, type Runner } from 'graphile-worker';
import { Pool } from 'pg';
import { KEEP_ALIVE } from '../db/connection';
import type { Services } from '../services';
import { runMailSteps, tick } from './tick';

export interface Worker extends Pick<Services, 'sendMailSoon'> {
  /** Resolves once the jobs that are running have ended. */
  stop: () => Promise<void>;
}

/** A burst of failed checks then adds one job, not one each. */
const MAIL_GATHERS_FOR = 250;
const RESTART_AFTER = 1000;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

function openPool(connectionString: string, { log }: Services): Pool {
  const noteLoss = (err: Error): void => log.warn({ err }, 'the jobs lost a database connection');
  return new Pool({ ...KEEP_ALIVE, connectionString, max: 3, connectionTimeoutMillis: 10_000 })
    .on('error', noteLoss)
    .on('connect', (client) => client.on('error', noteLoss));
}

function startRunner(pgPool: Pool, services: Services): Promise<Runner> {
  return run({
    pgPool,
    concurrency: 2,
    noHandleSignals: true,
    // Unbatched, a job's end that cannot be recorded crashes the process. Batched, it only stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => services.log[LOG_LEVELS[level]](message)),
    taskList: { tick: () => tick(services), mail: () => runMailSteps(services) },
    // With a key, a job that is still waiting is replaced, so none pile up.
    crontab: '* * * * * tick ?jobKey=tick&priority=-1',
  });
}

export async function startWorker(databaseUrl: string, services: Services): Promise<Worker> {
  const { log } = services;
  const pool = openPool(databaseUrl, services);
  let runner = await startRunner(pool, services);
  let stopping = false;
  let gathering: NodeJS.Timeout | undefined;
  // It rejects if the runner has already stopped.
  const stopRunner = (): Promise<unknown> => Promise.allSettled([runner.stop()]);

  /** A runner that loses the database stops for good, so another takes its place. */
  async function keepRunning(): Promise<void> {
    while (!stopping) {
      await Promise.allSettled([runner.promise]);
      await pause(RESTART_AFTER);
      try {
        if (!stopping) runner = await startRunner(pool, services);
      } catch (err) {
        log.warn({ err }, 'the jobs wait for the database');
      }
    }
    await stopRunner();
  }

  function addMailJob(): void {
    gathering = undefined;
    runner
      .addJob('mail', {}, { jobKey: 'mail' })
      .catch((err: unknown) => log.warn({ err }, 'mail waits for the next tick'));
  }

  void keepRunning();
  return {
    sendMailSoon: () => {
      gathering ??= setTimeout(addMailJob, MAIL_GATHERS_FOR);
    },
    stop: async () => {
      stopping = true;
      clearTimeout(gathering);
      await stopRunner();
      await pool.end();
    },
  };
}
