import { exportName, LIMITS, type ReportQuery, SHEET_KINDS } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { ReportFilterBar } from '@/components/reports/ReportFilterBar';
import { useReportFilters } from '@/components/reports/useReportFilters';
import { Card } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FileText } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useIsAdmin } from '@/hooks/useSession';
import { ExportOffer } from './ExportOffer';
import { SheetOffers } from './SheetOffers';

function PackCard({ query }: { query: ReportQuery }): ReactElement {
  const { today } = usePlantTime();
  const fileName = `${exportName('evidence-pack', query, today)}.pdf`;
  return (
    <Card title="For a customer’s auditor">
      <ExportOffer
        variant="primary"
        icon={FileText}
        title="Evidence pack"
        description="Summary, plan against actual, people, gaps, recurring issues, findings with their history, and question changes"
        files={[{ label: 'PDF', request: { url: '/exports/evidence.pdf', params: query, fileName } }]}
      />
      <Text variant="meta">
        A pack takes up to {LIMITS.packDays} days, {LIMITS.packAudits.toLocaleString('en')} audits and{' '}
        {LIMITS.packFindings.toLocaleString('en')} findings. For one audit’s record, open that audit and
        choose PDF.
      </Text>
    </Card>
  );
}

export function ExportScreen(): ReactElement {
  const filtering = useReportFilters();
  const isAdmin = useIsAdmin();
  return (
    <DetailScreen narrow title="Export" fallback="/reports">
      <ReportFilterBar {...filtering} />
      {isAdmin && <PackCard query={filtering.query} />}
      <Card title="Spreadsheets">
        <SheetOffers kinds={SHEET_KINDS} filters={filtering.query} />
      </Card>
    </DetailScreen>
  );
}
