import { describePeriod, type ListedAudit } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListExport } from '@/components/exports/ListExport';
import { openAudit } from '@/components/navigation/links';
import { Card } from '@/components/ui/Card';
import { DataList } from '@/components/ui/DataList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ClipboardCheck, SearchX } from '@/components/ui/icons';
import { PageHeader } from '@/components/ui/PageHeader';
import { LayerChip } from '@/components/ui/StatusBadges';
import type { Column } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { usePagedList } from '@/hooks/usePagedList';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useAuditsInfiniteQuery } from '@/store/api/auditRecords';
import { AuditBadges } from './AuditBadges';
import { AuditFilterBar } from './AuditFilterBar';
import { type AuditFiltering, useAuditFilters } from './useAuditFilters';

const personOf = ({ personName }: ListedAudit): string => personName ?? 'Unassigned';

const columns: Column<ListedAudit>[] = [
  { title: 'Area', flex: 2, render: ({ areaName }) => areaName },
  { title: 'Layer', width: 48, render: ({ layer }) => <LayerChip layer={layer} /> },
  { title: 'Period', flex: 2.4, render: describePeriod },
  { title: 'Auditor', flex: 2, render: personOf },
  { title: 'Status', flex: 3.6, render: (audit) => <AuditBadges audit={audit} /> },
];

function renderCard(audit: ListedAudit): ReactElement {
  return (
    <Card onPress={() => openAudit(audit.id)}>
      <View className="flex-row flex-wrap items-center gap-2">
        <LayerChip layer={audit.layer} />
        <Text variant="cardTitle" className="grow basis-24">
          {audit.areaName}
        </Text>
        <AuditBadges audit={audit} />
      </View>
      <Text variant="meta">
        {describePeriod(audit)} · {personOf(audit)}
      </Text>
    </Card>
  );
}

function NoAudits({ values, change, clear }: AuditFiltering): ReactElement {
  return Object.keys(values).length > 0 ? (
    <EmptyState icon={SearchX} title="No audits match" action={{ label: 'Clear filters', onPress: clear }} />
  ) : (
    <EmptyState
      icon={ClipboardCheck}
      title="No audits in the last 30 days"
      message="Audits come from the plant’s schedules, and their records stay here."
      action={{ label: 'Show coming audits', onPress: () => change({ status: 'scheduled' }) }}
    />
  );
}

export function AuditsScreen(): ReactElement {
  const { today } = usePlantTime();
  const filtering = useAuditFilters();
  const { filters } = filtering;
  const list = usePagedList(
    useAuditsInfiniteQuery({ ...filters, sort: filters.from < today ? 'newest' : 'oldest' }),
  );
  return (
    <DataList
      {...list}
      keyOf={({ id }) => id}
      columns={columns}
      onPressRow={({ id }) => openAudit(id)}
      renderCard={renderCard}
      header={
        <>
          <PageHeader
            icon={ClipboardCheck}
            title="Audits"
            actions={<ListExport kinds={['audits', 'answers']} filters={filters} />}
          />
          <AuditFilterBar {...filtering} />
        </>
      }
      empty={<NoAudits {...filtering} />}
    />
  );
}
