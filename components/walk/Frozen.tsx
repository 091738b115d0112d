import { memo, type ReactNode } from 'react';

/** Keeps showing what it showed, without rendering, for as long as `when` holds. */
export const Frozen = memo(
  function Frozen({ children }: { when: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_before, { when }) => when,
);
