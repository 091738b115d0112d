import { describeCell, type PlanGrid, planHoles } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { openAudit } from '@/components/navigation/links';
import { formatPeriod } from '@/components/ui/dates';
import { EmptyState } from '@/components/ui/EmptyState';
import { CircleCheck } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { CellMark } from './CellMark';

export function PlanHoles({ grid }: { grid: PlanGrid }): ReactElement {
  return (
    <FlatList
      data={planHoles(grid)}
      keyExtractor={({ row, column }) => `${row.areaId} ${row.shiftId} ${column.from}`}
      contentContainerClassName="px-2 md:px-0"
      initialNumToRender={15}
      ListEmptyComponent={
        <EmptyState
          icon={CircleCheck}
          title="No holes"
          message="Nothing was missed, excused or closed on these dates."
        />
      }
      renderItem={({ item: { row, column, cell } }) => {
        const { auditId } = cell;
        return (
          <ListRow
            leading={<CellMark state={cell.state} size={32} />}
            title={describeCell(cell)}
            meta={`${row.label} · ${formatPeriod(grid.layer, column)}`}
            onPress={auditId ? () => openAudit(auditId) : undefined}
          />
        );
      }}
    />
  );
}
