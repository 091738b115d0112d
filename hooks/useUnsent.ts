import { counted } from '@tierwalk/domain';
import { shallowEqual } from 'react-redux';
import { selectRefusedCount, selectWaiting } from '@/store/savedWork';
import { useAppSelector } from './useStore';

interface Unsent {
  /** Such as "3 answers" and "1 photo". Answers come first. */
  waiting: string[];
  refused: number;
}

export function useUnsent(): Unsent {
  const counts = Object.entries(useAppSelector(selectWaiting, shallowEqual));
  return {
    waiting: counts.filter(([, count]) => count > 0).map(([name, count]) => counted(count, name)),
    refused: useAppSelector(selectRefusedCount),
  };
}
