import {
  counted,
  daysBetween,
  describeCounts,
  describeDate,
  formatDone,
  type PersonCounts,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openAudits } from '@/components/navigation/links';
import { Card } from '@/components/ui/Card';
import { DataList } from '@/components/ui/DataList';
import { formatDay } from '@/components/ui/dates';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Users } from '@/components/ui/icons';
import { LayerChip } from '@/components/ui/StatusBadges';
import type { Column } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { usePeopleReportQuery } from '@/store/api/reports';
import { REPORT_TITLES } from './links';
import { ReportFilterBar } from './ReportFilterBar';
import { useReportFilters } from './useReportFilters';

function LastAudit({ at }: { at: string | null }): ReactElement {
  const { today, wallTimeOf } = usePlantTime();
  if (!at)
    return (
      <Text tone="warning" weight="semibold">
        Never
      </Text>
    );
  const { date } = wallTimeOf(at);
  const days = daysBetween(date, today);
  const day = days < 300 ? formatDay(date) : describeDate(date);
  return (
    <Text tone="heading" weight="medium">
      {day} · {days > 0 ? `${counted(days, 'day')} ago` : 'today'}
    </Text>
  );
}

const COLUMNS: Column<PersonCounts>[] = [
  { title: 'Person', flex: 3, render: ({ personName }) => personName },
  { title: 'Layer', width: 44, render: ({ layer }) => <LayerChip layer={layer} /> },
  { title: 'Last audit', flex: 2, render: ({ lastAuditAt }) => <LastAudit at={lastAuditAt} /> },
  { title: 'Done', width: 44, align: 'right', render: ({ done }) => done },
  {
    title: 'Missed',
    width: 52,
    align: 'right',
    render: ({ missed }) =>
      missed && (
        <Text variant="strong" tone="danger">
          {missed}
        </Text>
      ),
  },
  { title: 'Excused', width: 64, align: 'right', render: ({ excused }) => excused },
  { title: 'Synced late', width: 88, align: 'right', render: ({ syncedLate }) => syncedLate },
  {
    title: 'Done%',
    width: 52,
    align: 'right',
    render: (row) => <Text variant="strong">{formatDone(row)}</Text>,
  },
];

function PersonCard({ row, onPress }: { row: PersonCounts; onPress: () => void }): ReactElement {
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <LayerChip layer={row.layer} />
        <Text variant="cardTitle" className="flex-1">
          {row.personName}
        </Text>
        <Text variant="section">{formatDone(row)}</Text>
      </View>
      {row.personId && (
        <Text>
          Last audit: <LastAudit at={row.lastAuditAt} />
        </Text>
      )}
      <Text variant="meta">{describeCounts(row)}</Text>
    </Card>
  );
}

export function PeopleReportScreen(): ReactElement {
  const filtering = useReportFilters();
  const { query } = filtering;
  const result = usePeopleReportQuery(query);
  useRefetchOnFocus(result);
  const open = ({ personId, layer }: PersonCounts): void =>
    openAudits({ ...query, layer, ...(personId ? { person: personId } : { unassigned: true }) });
  return (
    <DetailScreen title={REPORT_TITLES.people} fallback="/reports" scroll={false}>
      <DataList
        query={result}
        items={result.data?.people}
        keyOf={({ personId, layer }) => `${personId} ${layer}`}
        header={<ReportFilterBar {...filtering} />}
        columns={COLUMNS}
        onPressRow={open}
        renderCard={(row) => <PersonCard row={row} onPress={() => open(row)} />}
        empty={
          <EmptyState
            icon={Users}
            title="No audits to count"
            message="Choose another layer or other dates."
          />
        }
      />
    </DetailScreen>
  );
}
