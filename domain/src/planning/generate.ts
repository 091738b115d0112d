import type { User } from '../api/accounts';
import type { Shift } from '../api/plants';
import type { ScheduleInput } from '../api/schedules';
import { mayAudit } from '../rules/people';
import { datesIn } from '../time/dates';
import type { Instant } from '../time/instants';
import type { Zone } from '../time/zone';
import type { Layer } from '../vocabulary';
import { type Period, periodsToPlan } from './periods';
import { turnNumber } from './rotation';
import { coversShift, isWorkingDay, type WorkingCalendar } from './workingCalendar';

export interface PlanningBasis extends WorkingCalendar {
  zone: Zone;
  people: ReadonlyMap<string, Pick<User, 'active' | 'layers'>>;
  /** Windows that ended by this instant are left alone. It is before `now` only when catching up. */
  since: Instant;
  now: Instant;
}

export interface PlannedAudit extends Period {
  assigneeId: string | null;
  /** False when the schedule is off, does not cover the shift, or nobody works then. */
  wanted: boolean;
}

type DatedSchedule = ScheduleInput & { createdAt: Instant };

export function isEligible(
  { people }: Pick<PlanningBasis, 'people'>,
  userId: string | null,
  layer: Layer,
): boolean {
  const person = people.get(userId ?? '');
  return person !== undefined && mayAudit(person, layer);
}

/** Gives out the periods of some shifts in turn. The first person listed has the schedule's first period. */
function rotation(
  basis: PlanningBasis,
  { layer, createdAt }: DatedSchedule,
  assigneeIds: string[],
  shifts: Shift[],
) {
  const eligible = assigneeIds.filter((id) => isEligible(basis, id, layer));
  const first = eligible.length > 1 && periodsToPlan(basis.zone, layer, shifts, createdAt, createdAt)[0];
  if (!first) return (): string | null => eligible[0] ?? null;
  const firstTurn = turnNumber(layer, shifts, first);
  return (period: Period): string | null =>
    eligible.at((turnNumber(layer, shifts, period) - firstTurn) % eligible.length) ?? null;
}

/** Returns a function that says, for a schedule, which audits it wants and who gets each. */
export function auditPlanner(basis: PlanningBasis): (schedule: DatedSchedule) => PlannedAudit[] {
  const periodsOf = (layer: Layer) =>
    periodsToPlan(basis.zone, layer, basis.shifts, basis.since, basis.now).map((period) => ({
      period,
      dates: datesIn({ from: period.periodStart, to: period.periodEnd }),
    }));
  const periods = { L1: periodsOf('L1'), L2: periodsOf('L2'), L3: periodsOf('L3') };

  return (schedule) => {
    const covered = basis.shifts.filter(({ id }) => coversShift(schedule, id));
    const byShift = new Map<string | null, ReturnType<typeof rotation>>(
      schedule.shiftAssignees
        .filter(({ assigneeIds }) => assigneeIds.length > 0)
        .map(({ shiftId, assigneeIds }) => [
          shiftId,
          rotation(
            basis,
            schedule,
            assigneeIds,
            covered.filter(({ id }) => id === shiftId),
          ),
        ]),
    );
    const shared = rotation(
      basis,
      schedule,
      schedule.assigneeIds,
      covered.filter(({ id }) => !byShift.has(id)),
    );

    return periods[schedule.layer].map(({ period, dates }) => ({
      assigneeId: (byShift.get(period.shiftId) ?? shared)(period),
      wanted:
        schedule.active &&
        (period.shiftId === null || covered.some(({ id }) => id === period.shiftId)) &&
        dates.some((date) => isWorkingDay(basis, schedule.areaId, date)),
      ...period,
    }));
  };
}
