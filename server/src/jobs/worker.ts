import { Logger, run } from 'graphile-worker';
import type { Services } from '../services';
import { runMailSteps, tick } from './tick';

export interface Worker extends Pick<Services, 'sendMailSoon'> {
  /** Resolves once the jobs that are running have ended. */
  stop: () => Promise<void>;
}

/** A burst of failed checks then adds one job, not one each. */
const MAIL_GATHERS_FOR = 250;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** A worker that loses the database during a job exits, and by default takes all the others with it. */
const replaceLostWorkers: GraphileConfig.Plugin = {
  name: 'ReplaceLostWorkers',
  worker: { middleware: { poolWorkerPrematureExit: (_next, event) => event.replaceWithNewWorker() } },
};

export async function startWorker(databaseUrl: string, services: Services): Promise<Worker> {
  const { log } = services;
  const runner = await run({
    connectionString: databaseUrl,
    concurrency: 2,
    maxPoolSize: 3,
    noHandleSignals: true,
    preset: { plugins: [replaceLostWorkers] },
    logger: new Logger(() => (level, message) => log[LOG_LEVELS[level]](message)),
    taskList: { tick: () => tick(services), mail: () => runMailSteps(services) },
    // With a key, a job that is still waiting is replaced, so none pile up.
    crontab: '* * * * * tick ?jobKey=tick&priority=-1',
  });

  let gathering: NodeJS.Timeout | undefined;
  function addMailJob(): void {
    gathering = undefined;
    runner
      .addJob('mail', {}, { jobKey: 'mail' })
      .catch((err: unknown) => log.warn({ err }, 'mail waits for the next tick'));
  }

  return {
    sendMailSoon: () => {
      gathering ??= setTimeout(addMailJob, MAIL_GATHERS_FOR);
    },
    stop: () => {
      clearTimeout(gathering);
      return runner.stop();
    },
  };
}
