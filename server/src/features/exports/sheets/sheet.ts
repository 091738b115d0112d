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

export const yesOrNo = (fact: boolean): string => (fact ? 'Yes' : 'No');

export function dateColumn<Row>(title: string, value: (row: Row) => PlantDate): SheetColumn<Row> {
  return { title, value, holds: 'dates', width: 12 };
}

/** In plant time. The title names the zone, since a cell cannot. */
export function timeColumn<Row>(
  zone: PlantZone,
  title: string,
  instantOf: (row: Row) => Instant | null,
): SheetColumn<Row> {
  const value = (row: Row): string | null => {
    const instant = instantOf(row);
    if (!instant) return null;
    const { date, time } = zone.wallTimeAt(instant);
    return `${date} ${time}`;
  };
  return { title: `${title} (plant time)`, value, holds: 'times', width: 24 };
}
