import {
  addDays,
  counted,
  daysBetween,
  MINUTE,
  type Shift,
  timeBetween,
  type WallTime,
  weekdayOf,
} from '@tierwalk/domain';
import { format } from 'date-fns/format';
import { shiftTitle } from '@/components/plant/wording';
import { dayToDate, formatDay, formatInstant, formatRange } from '@/components/ui/dates';
import type { PlantTime } from '@/hooks/usePlantTime';
import type { HeldAudit } from '@/store/outbox/types';

function isRunning({ start, end, weekdays }: Shift, { date, time }: WallTime): boolean {
  const overnight = end <= start;
  if (time >= start) return (overnight || time < end) && weekdays.includes(weekdayOf(date));
  return overnight && time < end && weekdays.includes(weekdayOf(addDays(date, -1)));
}

export function runningShift(shifts: Shift[], at: WallTime): string | undefined {
  const running = shifts.find((shift) => shift.active && isRunning(shift, at));
  return running && shiftTitle(running);
}

function timeLeft(milliseconds: number): string {
  const minutes = Math.ceil(milliseconds / MINUTE);
  const parts = [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`];
  return `${parts.filter(Boolean).join(' ')} left`;
}

function deadlineOf({ layer, periodEnd, windowEnd }: HeldAudit, { now, today }: PlantTime): string {
  if (layer === 'L1' || periodEnd === today) return timeLeft(timeBetween(now, windowEnd));
  return `Due ${daysBetween(today, periodEnd) < 7 ? format(dayToDate(periodEnd), 'EEEE') : formatDay(periodEnd)}`;
}

/** "3 h 20 min left", "Due Sunday", "Opens 14:00", "Submitted 09:12". */
export function headlineOf(audit: HeldAudit, time: PlantTime): string {
  const moment = (instant: string): string => {
    const wall = time.wallTimeOf(instant);
    return wall.date === time.today ? wall.time : formatInstant(instant, time);
  };
  if (audit.completedAt) return `Submitted ${moment(audit.completedAt)}`;
  if (audit.status === 'excused') return audit.excuseReason ?? '';
  if (audit.status === 'missed') return `Ended ${moment(audit.windowEnd)}`;
  return time.now < audit.windowStart ? `Opens ${moment(audit.windowStart)}` : deadlineOf(audit, time);
}

/** "06:00–14:00" or "9–15 Nov". */
export function windowOf(audit: HeldAudit, { today, wallTimeOf }: PlantTime): string {
  if (audit.layer !== 'L1') return formatRange(audit.periodStart, audit.periodEnd, today);
  const hours = `${wallTimeOf(audit.windowStart).time}–${wallTimeOf(audit.windowEnd).time}`;
  return audit.periodStart === today ? hours : `${formatDay(audit.periodStart, today)} ${hours}`;
}

/** "6 of 12 answered" or "10 questions". */
export function progressOf({ answers, questions }: HeldAudit): string | undefined {
  if (questions.length === 0) return undefined;
  return answers.length > 0
    ? `${answers.length} of ${questions.length} answered`
    : counted(questions.length, 'question');
}
