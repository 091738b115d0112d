import { dotted, type Finding, findingLabel, findingTitle, type PlantDate } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { ListExport } from '@/components/exports/ListExport';
import { openFinding } from '@/components/navigation/links';
import { DataList } from '@/components/ui/DataList';
import { formatDay } from '@/components/ui/dates';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchX, ShieldCheck, TriangleAlert } from '@/components/ui/icons';
import { PageHeader } from '@/components/ui/PageHeader';
import { FindingStatusBadge, SeverityBadge } from '@/components/ui/StatusBadges';
import type { Column } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { usePagedList } from '@/hooks/usePagedList';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useFindingsInfiniteQuery } from '@/store/api/findings';
import { dueBadgeOf } from './FindingBadges';
import { FindingCard } from './FindingCard';
import { FindingFilterBar } from './FindingFilterBar';
import { type FindingFiltering, useFindingFilters } from './useFindingFilters';

const columns = (today: PlantDate): Column<Finding>[] => [
  {
    title: 'Finding',
    flex: 3,
    render: (finding) => (
      <>
        <Text variant="strong" numberOfLines={3}>
          {findingTitle(finding)}
        </Text>
        <Text variant="meta">{dotted(findingLabel(finding.number), finding.areaName, finding.layer)}</Text>
      </>
    ),
  },
  { title: 'Owner', flex: 1.5, render: ({ ownerName }) => ownerName },
  { title: 'Severity', width: 76, render: ({ severity }) => <SeverityBadge severity={severity} /> },
  { title: 'Status', width: 88, render: ({ status }) => <FindingStatusBadge status={status} /> },
  {
    title: 'Due',
    width: 144,
    render: (finding) => dueBadgeOf(finding, today) ?? formatDay(finding.dueDate, today),
  },
];

function NoFindings({ narrowed, values, change, clear }: FindingFiltering): ReactElement {
  if (!narrowed) {
    return (
      <EmptyState
        icon={ShieldCheck}
        title="No open findings"
        message="A failed check shows here, with an owner and a due date, until it is closed."
        action={{ label: 'Show closed findings', onPress: () => change({ status: 'closed' }) }}
      />
    );
  }
  const action =
    values.q && values.status !== 'all'
      ? { label: 'Search every status', onPress: () => change({ status: 'all', overdue: '' }) }
      : { label: 'Clear filters', onPress: clear };
  return <EmptyState icon={SearchX} title="No findings match" action={action} />;
}

export function FindingsScreen(): ReactElement {
  const { today } = usePlantTime();
  const filtering = useFindingFilters();
  const { filters } = filtering;
  const holdsClosed = !filters.overdue && (filters.status === 'closed' || filters.status === 'all');
  const list = usePagedList(useFindingsInfiniteQuery({ ...filters, sort: holdsClosed ? 'newest' : 'due' }));
  return (
    <DataList
      {...list}
      keyOf={({ id }) => id}
      columns={columns(today)}
      onPressRow={({ id }) => openFinding(id)}
      renderCard={(finding) => <FindingCard finding={finding} />}
      header={
        <>
          <PageHeader
            icon={TriangleAlert}
            title="Findings"
            actions={<ListExport kinds={['findings']} filters={filters} />}
          />
          <FindingFilterBar {...filtering} findings={list.items} />
        </>
      }
      empty={<NoFindings {...filtering} />}
    />
  );
}
