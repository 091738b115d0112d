import { CELL_STATE_LABELS, type CellState, type PlanGrid } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { CellMark } from './CellMark';

const ALWAYS_EXPLAINED: CellState[] = ['done', 'findings', 'missed'];

export function PlanLegend({ grid }: { grid: PlanGrid }): ReactElement {
  const used = new Set([
    ...ALWAYS_EXPLAINED,
    ...grid.rows.flatMap(({ cells }) => cells.map(({ state }) => state)),
  ]);
  const states = (Object.keys(CELL_STATE_LABELS) as CellState[]).filter((state) => used.has(state));
  return (
    <View className="shrink flex-row flex-wrap gap-x-3 gap-y-1">
      {states.map((state) => (
        <View key={state} className="flex-row items-center gap-1.5">
          <CellMark state={state} size={18} />
          <Text variant="meta">{CELL_STATE_LABELS[state]}</Text>
        </View>
      ))}
    </View>
  );
}
