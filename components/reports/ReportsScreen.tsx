import { type Report, unique } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ExportButton } from '@/components/exports/ExportButton';
import { Card } from '@/components/ui/Card';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useWidth } from '@/hooks/useWidth';
import { useReportQuery } from '@/store/api/reports';
import { CardRow, IN_CARD_ROW } from './CardRow';
import { CompletionCard } from './CompletionCard';
import { GapsCard } from './GapsCard';
import { openExport } from './links';
import { MoreReports } from './MoreReports';
import { PlanCard } from './PlanCard';
import { RecurringCard } from './RecurringCard';
import { LayerPills, ReportRange } from './ReportFilterBar';
import { ReportStats } from './ReportStats';
import { ReportView } from './ReportView';
import { useReportFilters } from './useReportFilters';

function ReportCards({ report }: { report: Report }): ReactElement {
  const layers = unique(report.completion.map(({ layer }) => layer));
  return (
    <CardRow>
      {layers.map((layer) => (
        <CompletionCard key={layer} report={report} layer={layer} />
      ))}
      {layers.length === 0 && (
        <Card title="Done and missed" className={IN_CARD_ROW}>
          <Text tone="secondary">
            No audit was done or missed on these dates. Walk one, or choose other dates.
          </Text>
        </Card>
      )}
      <RecurringCard report={report} />
      <GapsCard report={report} />
    </CardRow>
  );
}

export function ReportsScreen(): ReactElement {
  const { isPhone, isDesk } = useWidth();
  const filtering = useReportFilters();
  const { query } = filtering;
  const result = useReportQuery(query);
  const exportButton = <ExportButton onPress={() => openExport(query)} />;
  return (
    <Screen onRefresh={result.refetch}>
      <PageHeader
        title="Reports"
        actions={
          <>
            {!isPhone && <LayerPills {...filtering} />}
            <ReportRange {...filtering} />
            {!isPhone && exportButton}
          </>
        }
      />
      {isPhone && (
        <View className="flex-row items-center justify-between gap-4">
          <LayerPills {...filtering} />
          {exportButton}
        </View>
      )}
      <ReportView result={result}>
        {(report) => (
          <>
            <ReportStats report={report} />
            <ReportCards report={report} />
            {isDesk && <PlanCard query={query} />}
            <MoreReports query={query} />
          </>
        )}
      </ReportView>
    </Screen>
  );
}
