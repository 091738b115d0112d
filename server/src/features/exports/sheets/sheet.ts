import type { Instant, PlantDate } from '@tierwalk/domain';
import type { ActorScope } from '../../../http/route';
import type { SheetColumn, SheetContent } from '../../../sheets/sheetDownload';
import type { PlantZone } from '../../../time/zone';

/** A list that exports as a spreadsheet, with the filters and permissions of its screen. */
export interface Sheet<Filters, Row> {
  exceeds: (scope: ActorScope, filters: Filters, limit: number) => Promise<boolean>;
  read: (scope: ActorScope, filters: Filters) => Promise<Pick<SheetContent<Row>, 'columns' | 'batches'>>;
}

export const ROWS_PER_BATCH = 200;

export function dateColumn<Row>(title: string, value: (row: Row) => PlantDate): SheetColumn<Row> {
  return { title, value, holds: 'dates', width: 12 };
}

const MINUTES_KEPT = 2000;

export function timeColumn<Row>(
  zone: PlantZone,
  title: string,
  instantOf: (row: Row) => Instant | null,
): SheetColumn<Row> {
  // Rows come roughly in time order, so most fall in a minute that has just been converted.
  const known = new Map<string, string>();
  const convert = (minute: string): string => {
    const { date, time } = zone.wallTimeAt(`${minute}:00.000Z`);
    const converted = `${date} ${time}`;
    if (known.size === MINUTES_KEPT) known.clear();
    known.set(minute, converted);
    return converted;
  };
  const value = (row: Row): string | null => {
    const minute = instantOf(row)?.slice(0, 16);
    return minute ? (known.get(minute) ?? convert(minute)) : null;
  };
  return { title: `${title} (plant time)`, value, holds: 'times', width: 24 };
}
