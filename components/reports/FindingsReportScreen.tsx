import { DAYS_TO_CLOSE, type FindingsReport, formatHours, formatShare, sumOf } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { openFindings } from '@/components/navigation/links';
import { Card } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { CircleCheck, Flag, Shield, Timer } from '@/components/ui/icons';
import { StatCard, StatRow } from '@/components/ui/StatCard';
import { Text } from '@/components/ui/Text';
import { useFindingsReportQuery } from '@/store/api/reports';
import { CardRow, IN_CARD_ROW } from './CardRow';
import { CountBar } from './CountBar';
import { queryOf, REPORT_TITLES } from './links';
import { ParetoCard } from './ParetoCard';
import { RechecksCard } from './RechecksCard';
import { ReportFilterBar } from './ReportFilterBar';
import { ReportView } from './ReportView';
import { useReportFilters } from './useReportFilters';

const DEFAULT_DAYS = Object.entries(DAYS_TO_CLOSE)
  .map((entry) => entry.join(' '))
  .join(', ');

function Totals({ report }: { report: FindingsReport }): ReactElement {
  const { opened, closed, closedInTime, judged } = report;
  return (
    <StatRow>
      <StatCard
        icon={Flag}
        value={opened}
        label="Opened"
        note={`${closed} closed`}
        onPress={() => openFindings(queryOf(report))}
      />
      <StatCard
        icon={CircleCheck}
        tone="success"
        value={formatShare(closedInTime, judged)}
        label="In time"
        note={`${closedInTime} of ${judged}`}
      />
      <StatCard
        icon={Shield}
        tone="warning"
        value={formatHours(report.medianHoursToContain)}
        label="To contain"
        note="Median"
      />
      <StatCard icon={Timer} value={formatHours(report.medianHoursToClose)} label="To close" note="Median" />
    </StatRow>
  );
}

function AgeCard({ report: { unclosedByAge, layer } }: { report: FindingsReport }): ReactElement {
  const most = Math.max(...unclosedByAge.map(({ count }) => count));
  const total = sumOf(unclosedByAge, ({ count }) => count);
  return (
    <Card
      title="Not closed, by age"
      trailing={<Text variant="meta">{total} as of today</Text>}
      className={IN_CARD_ROW}
    >
      {unclosedByAge.map(({ label, count, from, to }) => (
        <CountBar
          key={label}
          label={label}
          count={count}
          most={most}
          tone={from ? 'brand' : 'danger'}
          onPress={count > 0 ? () => openFindings({ status: 'unclosed', layer, from, to }) : undefined}
        />
      ))}
    </Card>
  );
}

export function FindingsReportScreen(): ReactElement {
  const filtering = useReportFilters();
  const result = useFindingsReportQuery(filtering.query);
  return (
    <DetailScreen title={REPORT_TITLES.findings} fallback="/reports" onRefresh={result.refetch}>
      <ReportFilterBar {...filtering} />
      <ReportView result={result}>
        {(report) => (
          <>
            <Totals report={report} />
            <Text variant="meta">
              In time means closed within the default days of its severity ({DEFAULT_DAYS}), whatever its due
              date became.
            </Text>
            <RechecksCard rechecks={report.rechecks} />
            <CardRow>
              <AgeCard report={report} />
              <ParetoCard report={report} />
            </CardRow>
          </>
        )}
      </ReportView>
    </DetailScreen>
  );
}
