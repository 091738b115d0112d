import type { FailRate } from '../api/reports';
import { formatShare } from './shares';

/** Below these counts a figure would say more about chance than about the audits. */
export const ENOUGH = { audits: 10, checks: 20 } as const;

/** Too little time, from the first answer to Submit, to read each question and look. Shorter audits aren't judged. */
export const TOO_FAST = { secondsPerQuestion: 3, questions: 5 } as const;

export function formatFailRate({ fails, checks }: Pick<FailRate, 'fails' | 'checks'>): string {
  return formatShare(fails, checks, 1);
}
