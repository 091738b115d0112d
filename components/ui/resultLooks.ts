import type { Result } from '@tierwalk/domain';
import type { Tone } from '@/config/theme';
import { CircleCheck, CircleMinus, CircleX, type Icon } from './icons';

export const resultLooks: Record<Result, { word: string; tone: Tone; icon: Icon }> = {
  pass: { word: 'passed', tone: 'success', icon: CircleCheck },
  fail: { word: 'failed', tone: 'danger', icon: CircleX },
  na: { word: 'not applicable', tone: 'neutral', icon: CircleMinus },
};
