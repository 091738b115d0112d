import { counted, ENOUGH, findingLabel, type IntegrityReport, TOO_FAST } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { openAudit, openFinding } from '@/components/navigation/links';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { formatInstant } from '@/components/ui/dates';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ShieldCheck } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useIntegrityReportQuery } from '@/store/api/reports';
import { CardRow, IN_CARD_ROW } from './CardRow';
import { FailRatesCard } from './FailRatesCard';
import { REPORT_TITLES } from './links';
import { ReportFilterBar } from './ReportFilterBar';
import { ReportView } from './ReportView';
import { ShortList } from './ShortList';
import { useReportFilters } from './useReportFilters';

function DisagreementsCard({ report: { disagreements } }: { report: IntegrityReport }): ReactElement {
  const time = usePlantTime();
  return (
    <Card title="L1 passed, a higher layer failed" className={IN_CARD_ROW}>
      <Text>
        L2 or L3 failed {counted(disagreements.count, 'check')} that L1 passed in the same area within a day.
      </Text>
      <ShortList items={disagreements.latest} count={disagreements.count}>
        {({ findingId, number, questionText, areaName, layer, passedAt, failedAt }) => (
          <ListRow
            key={findingId}
            title={questionText}
            meta={`${findingLabel(number)} · ${areaName}\nL1 passed ${formatInstant(passedAt, time)}\n${layer} failed ${formatInstant(failedAt, time)}`}
            onPress={() => openFinding(findingId)}
          />
        )}
      </ShortList>
    </Card>
  );
}

function FastAuditsCard({ report: { fastAudits, auditCount } }: { report: IntegrityReport }): ReactElement {
  const time = usePlantTime();
  return (
    <Card title="Very fast audits" className={IN_CARD_ROW}>
      <Text>
        {fastAudits.count} of {auditCount} completed audits had {TOO_FAST.questions} or more questions and
        took under {TOO_FAST.secondsPerQuestion} seconds for each.
      </Text>
      <ShortList items={fastAudits.latest} count={fastAudits.count}>
        {({ auditId, areaName, layer, personName, completedAt, questionCount, seconds }) => (
          <ListRow
            key={auditId}
            title={`${areaName} · ${layer}`}
            meta={`${personName} · ${formatInstant(completedAt, time)} · ${questionCount} questions`}
            trailing={<Badge label={`${seconds} s`} />}
            onPress={() => openAudit(auditId)}
          />
        )}
      </ShortList>
    </Card>
  );
}

function IntegrityCards({ report }: { report: IntegrityReport }): ReactElement {
  if (report.auditCount < ENOUGH.audits) {
    const message = `These facts need ${ENOUGH.audits} completed audits, and these dates have ${report.auditCount}. Choose a longer range.`;
    return <EmptyState icon={ShieldCheck} title="Too few audits to say" message={message} />;
  }
  return (
    <>
      <FailRatesCard rates={report.failRates} />
      <CardRow>
        <DisagreementsCard report={report} />
        <FastAuditsCard report={report} />
      </CardRow>
    </>
  );
}

export function IntegrityScreen(): ReactElement {
  const filtering = useReportFilters();
  const result = useIntegrityReportQuery({ ...filtering.query, layer: undefined });
  return (
    <DetailScreen title={REPORT_TITLES.integrity} fallback="/reports" onRefresh={result.refetch}>
      <ReportFilterBar {...filtering} layers="none" />
      <ReportView result={result}>{(report) => <IntegrityCards report={report} />}</ReportView>
    </DetailScreen>
  );
}
