import {
  type Area,
  counted,
  dotted,
  type Layer,
  LAYERS,
  type ListedSchedule,
  type Shift,
} from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { gridCell } from '@/components/ui/gridKeys';
import { ChevronRight, Plus, TriangleAlert } from '@/components/ui/icons';
import type { Option } from '@/components/ui/options';
import { LayerChip } from '@/components/ui/StatusBadges';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/config/theme';
import { scheduleHref } from './plans';
import { describeAssignees, describeWarning } from './wording';

export interface ScheduleCellProps {
  area: Area;
  /** The area's place in the list. */
  row: number;
  layer: Layer;
  schedule: ListedSchedule | undefined;
  shifts: readonly Shift[];
  /** The people who may audit the layer. */
  auditors: readonly Option[];
}

/** What a cell shows, and the same in words for a screen reader. */
function summarise({ schedule, layer, shifts, auditors }: ScheduleCellProps): [ReactElement, string] {
  if (!schedule) {
    const add = (
      <View className="flex-row items-center gap-2">
        <Plus size={16} color={colors.brand} />
        <Text variant="strong" tone="brand">
          Add schedule
        </Text>
      </View>
    );
    return [add, 'Add schedule'];
  }
  const [warning] = schedule.warnings;
  if (warning || !schedule.active) {
    const label = warning ? describeWarning(warning, layer, schedule).title : 'Switched off';
    const badge = <Badge label={label} {...(warning && { tone: 'warning', icon: TriangleAlert })} />;
    return [badge, label];
  }
  const who = describeAssignees(schedule, shifts, auditors);
  const covered = shifts.filter(({ id }) => schedule.shiftIds?.includes(id)).map(({ name }) => name);
  const what = dotted(counted(schedule.questionCount, 'question'), covered.join(', '));
  const lines = (
    <>
      <Text variant="strong">{who}</Text>
      <Text variant="meta">{what}</Text>
    </>
  );
  return [lines, `${who} ${what}`];
}

/** One layer in one area: a cell of the matrix, or with `asRow` a row of the area's card. */
export function ScheduleCell({ asRow, ...cell }: ScheduleCellProps & { asRow?: boolean }): ReactElement {
  const { area, row, layer } = cell;
  const [summary, spoken] = summarise(cell);
  return (
    <Touchable
      aria-label={`${area.name}, ${layer}: ${spoken}`}
      className={`min-h-14 flex-row items-center gap-3 py-2 ${asRow ? 'border-t border-divider' : '-mx-2 -my-2.5 px-2 hover:bg-inset'}`}
      {...gridCell(row, LAYERS.indexOf(layer))}
      onPress={() => router.push(scheduleHref({ layer, areaId: area.id }))}
    >
      {asRow && (
        <View className="min-w-9 items-start">
          <LayerChip layer={layer} />
        </View>
      )}
      <View className="flex-1">{summary}</View>
      {asRow && <ChevronRight size={18} color={colors.secondary} />}
    </Touchable>
  );
}
