import { type FunctionComponent, memo } from 'react';
import { useStableCallback } from '@/hooks/useStableCallback';

/** `memo` for a control whose handler is a new function at each render. The latest one is the one called. */
export function memoDespite<Props extends object>(
  handler: keyof Props,
  Control: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const Memoized = memo(Control);
  return function WithLastingHandler(props) {
    const given: unknown = props[handler];
    const lasting = useStableCallback((...args: unknown[]) => typeof given === 'function' && given(...args));
    return <Memoized {...props} {...{ [handler]: lasting }} />;
  };
}
