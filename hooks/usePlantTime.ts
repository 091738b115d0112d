import { type Instant, type PlantDate, wallTime, type WallTime } from '@tierwalk/domain';
import { useMemo } from 'react';
import { usePlant } from './useSession';
import { useAppSelector } from './useStore';

export interface PlantTime {
  /** Corrected to the server's clock. It moves once a minute, so stamp with the clock service instead. */
  now: Instant;
  today: PlantDate;
  wallTimeOf: (instant: Instant) => WallTime;
}

export function usePlantTime(): PlantTime {
  const { utcOffsets } = usePlant();
  const now = useAppSelector(({ device }) => device.now);
  return useMemo(() => {
    const wallTimeOf = (instant: Instant): WallTime => wallTime(utcOffsets, instant);
    return { now, today: wallTimeOf(now).date, wallTimeOf };
  }, [now, utcOffsets]);
}
