import { describeExceptions, formatDone, type Report, totalCounts } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { openAudits } from '@/components/navigation/links';
import { CalendarX, CircleCheck, Repeat, ScanSearch } from '@/components/ui/icons';
import { StatCard, StatRow } from '@/components/ui/StatCard';
import { useIsAdmin } from '@/hooks/useSession';
import { useWidth } from '@/hooks/useWidth';
import { queryOf } from './links';

export function ReportStats({ report }: { report: Report }): ReactElement {
  const { isPhone, isDesk } = useWidth();
  // An auditor's list holds only their own audits, so it would not add up to the plant's figure.
  const seesAllAudits = useIsAdmin();
  const total = totalCounts(report.completion);
  const gaps = report.gaps.areas.length + report.gaps.questions.length;
  return (
    <StatRow>
      <StatCard
        icon={CircleCheck}
        value={formatDone(total)}
        label="Done"
        note={describeExceptions(total, isDesk ? undefined : '\n')}
      />
      <StatCard
        icon={CalendarX}
        tone="danger"
        value={total.missed}
        label="Missed"
        onPress={seesAllAudits ? () => openAudits({ ...queryOf(report), status: 'missed' }) : undefined}
      />
      {!isPhone && (
        <StatCard icon={ScanSearch} value={gaps} label={gaps === 1 ? 'Coverage gap' : 'Coverage gaps'} />
      )}
      {!isPhone && <StatCard icon={Repeat} value={report.recurring.length} label="Recurring" />}
    </StatRow>
  );
}
