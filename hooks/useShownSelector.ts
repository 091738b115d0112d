import { useIsFocused } from '@react-navigation/native';
import type { RootState } from '@/store/createStore';
import { useAppSelector } from './useStore';

/** Holds its last value while another screen covers this one, so that Home does not render at each step of a walk. */
export function useShownSelector<Value>(select: (state: RootState) => Value): Value {
  const isShown = useIsFocused();
  return useAppSelector(select, (before, after) => !isShown || before === after);
}
