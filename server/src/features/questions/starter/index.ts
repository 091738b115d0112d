import type { StarterQuestion } from '@tierwalk/domain';
import { machine } from './machine';
import { material } from './material';
import { measurement } from './measurement';
import { method } from './method';
import { people } from './people';
import { safety } from './safety';

/** Questions that suit nearly any production line, for a plant that has none of its own yet. */
export const STARTER_SET: readonly StarterQuestion[] = [
  people,
  machine,
  material,
  method,
  measurement,
  safety,
].flat();
