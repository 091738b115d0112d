import { billingExamples } from './billing';
import { noticeExamples } from './notices';
import { peopleExamples } from './people';
import { setUpExamples } from './setUp';
import type { Examples } from './types';
import { workExamples } from './work';

/** For every route, by "METHOD /path": who may call it, and a request that it accepts. */
export const EXAMPLES: Examples = {
  ...peopleExamples,
  ...setUpExamples,
  ...workExamples,
  ...noticeExamples,
  ...billingExamples,
};
