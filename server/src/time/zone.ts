import { Temporal } from '@js-temporal/polyfill';
import { remembered, toInstant, type UtcOffset, wallTime, type Zone } from '@tierwalk/domain';

function offsetsInYear(timeZone: string, year: number): UtcOffset[] {
  const offsets: UtcOffset[] = [];
  let at: Temporal.ZonedDateTime | null = Temporal.Instant.fromEpochMilliseconds(
    Date.UTC(year),
  ).toZonedDateTimeISO(timeZone);
  while (at && at.epochMilliseconds < Date.UTC(year + 1)) {
    offsets.push({ from: toInstant(at.epochMilliseconds), minutes: at.offsetNanoseconds / 60e9 });
    at = at.getTimeZoneTransition('next');
  }
  return offsets;
}

export interface PlantZone extends Zone {
  /** The offset at the start of one year, and each change until the end of another. */
  offsets(fromYear: number, toYear: number): UtcOffset[];
}

// The polyfill is right about skipped and repeated times, but slow, and its answers never change.
export const zoneNamed = remembered((timeZone: string): PlantZone => {
  const offsetsIn = remembered((year: number) => offsetsInYear(timeZone, year));
  const resolve = remembered((wall: string) =>
    toInstant(Temporal.PlainDateTime.from(wall).toZonedDateTime(timeZone).epochMilliseconds),
  );
  return {
    instantAt: (date, time) => resolve(`${date}T${time}`),
    wallTimeAt: (instant) => wallTime(offsetsIn(Number(instant.slice(0, 4))), instant),
    offsets: (fromYear, toYear) =>
      Array.from({ length: toYear - fromYear + 1 }, (_, years) => offsetsIn(fromYear + years))
        .flat()
        .filter(({ minutes }, index, all) => minutes !== all[index - 1]?.minutes),
  };
});

/** An IANA zone's name in its proper letter case, or null if there is no such zone. */
export function properZoneName(name: string): string | null {
  if (!/^[a-z][\w/+-]*$/i.test(name)) return null;
  try {
    return new Temporal.ZonedDateTime(0n, name).timeZoneId;
  } catch {
    return null;
  }
}
