import { describePeriod, recordLines, recordName } from '@tierwalk/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/Callout';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Download, ListChecks } from '@/components/ui/icons';
import { QueryView, shownData } from '@/components/ui/QueryView';
import { useDownload } from '@/hooks/useDownload';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useAuditRecordQuery } from '@/store/api/auditRecords';
import { RecordLineCard } from './RecordLineCard';
import { RecordSummary } from './RecordSummary';

export function AuditRecordScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAuditRecordQuery(id);
  useRefetchOnFocus(query);
  const audit = shownData(query);
  const { start, active } = useDownload();
  return (
    <DetailScreen
      narrow
      fallback="/audits"
      title={audit ? `${audit.layer} audit · ${audit.areaName}` : 'Audit'}
      subtitle={audit && describePeriod(audit)}
      onRefresh={query.refetch}
      action={
        audit && {
          label: 'PDF',
          icon: Download,
          busy: active !== null,
          onPress: () => start({ url: `/audits/${id}/record.pdf`, fileName: `${recordName(audit)}.pdf` }),
        }
      }
      banner={active && <Callout icon={Download} message={active.status} />}
    >
      <QueryView query={query}>
        {(record) => (
          <>
            <RecordSummary record={record} />
            {recordLines(record).map((line, place) => (
              <RecordLineCard key={line.question.id} record={record} line={line} number={place + 1} />
            ))}
            {!record.drawId && !record.cancelledAt && record.status === 'scheduled' && (
              <EmptyState
                icon={ListChecks}
                title="No questions yet"
                message="They are drawn a day before the audit’s window opens."
              />
            )}
          </>
        )}
      </QueryView>
    </DetailScreen>
  );
}
