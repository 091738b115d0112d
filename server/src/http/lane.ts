export type Lane = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs at most `width` pieces of work at once. The rest wait, in order of arrival. */
export function createLane(width: number): Lane {
  const waiting: (() => void)[] = [];
  let free = width;
  return async (work) => {
    if (free > 0) free -= 1;
    else await new Promise<void>((start) => waiting.push(start));
    try {
      return await work();
    } finally {
      const startNext = waiting.shift();
      if (startNext) startNext();
      else free += 1;
    }
  };
}
