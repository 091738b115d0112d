import type { Refusal } from '@tierwalk/domain';
import { DatabaseError } from 'pg';

const DEADLOCK = '40P01';
const DUPLICATE = '23505';

/** Runs a transaction once more if it lost a race with another. It then sees, and judges, what the winner wrote. */
export function againAfterClash<T>(transaction: () => Promise<T>): Promise<T> {
  return transaction().catch((error: unknown) => {
    if (error instanceof DatabaseError && (error.code === DEADLOCK || error.code === DUPLICATE))
      return transaction();
    throw error;
  });
}

/** For `.catch()`: answers a clash on a unique index with a refusal. */
export function onDuplicate(refusal: Refusal): (error: unknown) => never {
  return (error) => {
    throw error instanceof DatabaseError && error.code === DUPLICATE ? refusal : error;
  };
}
