import { counted, HOUR, type Instant, MINUTE, Refusal } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { hashSecret } from '../../http/authenticate';

// A whole plant shares one network address, so the limits per address are wide.
const RULES = {
  wrongPasswordsForAccount: { tries: 10, per: 15 * MINUTE },
  wrongPasswordsFromAddress: { tries: 2000, per: HOUR },
  wrongCodesFromAddress: { tries: 100, per: 15 * MINUTE },
  resetMailsForAccount: { tries: 5, per: HOUR },
  resetMailsFromAddress: { tries: 500, per: HOUR },
  signUpsFromAddress: { tries: 500, per: HOUR },
};

interface Throttle {
  /** Counts a try, and refuses it if it is one too many. */
  count(): Promise<void>;
  /** Refuses if no try is left. */
  check(): Promise<void>;
  clear(): Promise<void>;
}

export type Throttles = (rule: keyof typeof RULES, subject: string, now: Instant) => Throttle;

function tooFast(wait: number): Refusal {
  return new Refusal('too_fast', {
    message: `Too many tries. Wait ${counted(Math.ceil(wait / MINUTE), 'minute')} and try again.`,
    retryAfterSeconds: Math.ceil(wait / 1000),
  });
}

export function createThrottles(db: Knex): Throttles {
  // It only keeps the counts, for as long as the longest period. Each rule has its own limit.
  const counts = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'knex',
    tableName: 'throttles',
    tableCreated: true,
    points: 0,
    duration: HOUR / 1000,
  });

  return (rule, subject, now) => {
    const { tries, per } = RULES[rule];
    // The period is part of the key, so that it follows the server's clock. The subject is personal, so it is hashed.
    const key = `${rule} ${Math.floor(Date.parse(now) / per)} ${hashSecret(subject.toLowerCase())}`;
    const admit = (tryNumber: number): void => {
      if (tryNumber > tries) throw tooFast(per - (Date.parse(now) % per));
    };
    return {
      count: async () => admit((await counts.penalty(key)).consumedPoints),
      check: async () => admit(((await counts.get(key))?.consumedPoints ?? 0) + 1),
      clear: async () => void (await counts.delete(key)),
    };
  };
}

/** Tries a password or a code. Only a wrong guess counts against the throttles. */
export async function guess<T>(throttles: Throttle[], attempt: () => Promise<T>): Promise<T> {
  for (const throttle of throttles) await throttle.check();
  const result = await attempt();
  // A right guess is checked again, or a burst sent at once would all pass the first check.
  for (const throttle of throttles) await (result ? throttle.check() : throttle.count());
  return result;
}
