import type { User } from '../api/accounts';
import type { Audit } from '../api/audits';
import type { Area, Shift } from '../api/plants';
import type { CellState, PlanCell, PlanGrid, PlanRow } from '../api/reports';
import { groupBy, unique } from '../collections';
import { PERIOD_OF } from '../planning/periods';
import { isWorkingDay } from '../planning/workingCalendar';
import { mayReadAudit } from '../rules/auditRecords';
import { type DateRange, datesIn, periodsIn, type PlantDate } from '../time/dates';
import type { Layer } from '../vocabulary';
import {
  GAP_REASON_LABELS,
  type PlantSetup,
  type ScheduleHistory,
  scheduleOf,
  shiftsCovered,
  whyUnplanned,
} from './gaps';

export const CELL_STATE_LABELS: Record<CellState, string> = {
  done: 'Done',
  findings: 'Done, with findings',
  missed: 'Missed',
  excused: 'Excused',
  closed: 'Closed',
  due: 'Still to do',
  not_planned: 'Not planned',
};

export type GridAudit = Pick<
  Audit,
  | 'id'
  | 'areaId'
  | 'shiftId'
  | 'periodStart'
  | 'status'
  | 'excuseReason'
  | 'assigneeId'
  | 'startedBy'
  | 'completedBy'
> & { hasFindings: boolean };

export function planColumns(range: DateRange, layer: Layer): DateRange[] {
  return periodsIn(range, PERIOD_OF[layer]);
}

function whyMissed({ startedBy, assigneeId }: GridAudit): string {
  if (startedBy) return 'Started, but not submitted in time';
  return assigneeId ? 'Not started' : 'Nobody was assigned';
}

function auditCell(audit: GridAudit): PlanCell {
  if (audit.status === 'completed') return { state: audit.hasFindings ? 'findings' : 'done' };
  if (audit.status === 'missed') return { state: 'missed', reason: whyMissed(audit) };
  if (audit.status === 'excused') return { state: 'excused', reason: audit.excuseReason ?? undefined };
  return { state: 'due' };
}

function emptyCell(setup: PlantSetup, schedule: ScheduleHistory | undefined, dates: PlantDate[]): PlanCell {
  const why = whyUnplanned(setup, schedule, dates);
  if (!schedule || why !== 'not_running') return { state: 'not_planned', reason: GAP_REASON_LABELS[why] };
  const shifts = shiftsCovered(setup, schedule);
  const works = (date: PlantDate, closures: PlantSetup['closures']): boolean =>
    isWorkingDay({ shifts, closures }, schedule.areaId, date);
  const usualDays = dates.filter((date) => works(date, []));
  const reasons = setup.closures
    .filter((closure) => usualDays.some((date) => !works(date, [closure])))
    .map(({ reason }) => reason);
  return reasons.length > 0
    ? { state: 'closed', reason: unique(reasons).join('; ') }
    : { state: 'not_planned', reason: 'Not a working day' };
}

/** An area has a row for each shift that is scheduled or had audits, and one row if there is none. */
function rowShifts(setup: PlantSetup, area: Area, layer: Layer, audits: GridAudit[]): (Shift | null)[] {
  if (!area.active && audits.length === 0) return [];
  if (layer !== 'L1') return [null];
  const covered = area.active ? shiftsCovered(setup, scheduleOf(setup, area.id, layer)) : [];
  const shifts = setup.shifts.filter(
    (shift) => covered.includes(shift) || audits.some(({ shiftId }) => shiftId === shift.id),
  );
  return shifts.length > 0 ? shifts : [null];
}

/** Plan against actual for one layer. It names nobody. */
export function planGrid(
  setup: PlantSetup,
  audits: readonly GridAudit[],
  query: DateRange & { layer: Layer },
  reader: Pick<User, 'id' | 'role'>,
): PlanGrid {
  const columns = planColumns(query, query.layer);
  const periods = columns.map((column) => ({ start: column.from, dates: datesIn(column) }));

  function rowOf(area: Area, shift: Shift | null, inArea: GridAudit[]): PlanRow {
    const shiftId = shift?.id ?? null;
    const own = inArea.filter((audit) => audit.shiftId === shiftId);
    const byStart = new Map(own.map((audit) => [audit.periodStart, audit]));
    const schedule = area.active ? scheduleOf(setup, area.id, query.layer) : undefined;
    const rowSetup = shift ? { ...setup, shifts: [shift] } : setup;
    const cells = periods.map(({ start, dates }): PlanCell => {
      const audit = byStart.get(start);
      if (!audit) return emptyCell(rowSetup, schedule, dates);
      return { ...auditCell(audit), auditId: mayReadAudit(reader, audit) ? audit.id : undefined };
    });
    return { areaId: area.id, shiftId, label: shift ? `${area.name} · ${shift.name}` : area.name, cells };
  }

  const byArea = groupBy(audits, ({ areaId }) => areaId);
  const rows = setup.areas.flatMap((area) => {
    const inArea = byArea.get(area.id) ?? [];
    return rowShifts(setup, area, query.layer, inArea).map((shift) => rowOf(area, shift, inArea));
  });
  return { ...query, columns, rows };
}

/** "Excused: Line down for a die change" */
export function describeCell({ state, reason }: PlanCell): string {
  return reason ? `${CELL_STATE_LABELS[state]}: ${reason}` : CELL_STATE_LABELS[state];
}

interface PlacedCell {
  row: PlanRow;
  column: DateRange;
  cell: PlanCell;
}

const HOLES: CellState[] = ['missed', 'excused', 'closed'];

/** The cells in which an audit was missed or called off, newest first. */
export function planHoles({ columns, rows }: PlanGrid): PlacedCell[] {
  const byColumn = columns.map((column, place) =>
    rows.flatMap((row) => {
      const cell = row.cells[place];
      return cell && HOLES.includes(cell.state) ? [{ row, column, cell }] : [];
    }),
  );
  return byColumn.reverse().flat();
}
