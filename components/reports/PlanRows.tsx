import {
  type DateRange,
  describeCell,
  type Layer,
  type PlanCell,
  type PlanGrid,
  type PlanRow,
} from '@tierwalk/domain';
import { format } from 'date-fns/format';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList, View, type ViewStyle } from 'react-native';
import { dayToDate, formatPeriod } from '@/components/ui/dates';
import { gridCell, gridKeys } from '@/components/ui/gridKeys';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CellMark } from './CellMark';
import type { PlanLayout } from './planLayout';
import { useCellOpener } from './useCellOpener';

/** The two lines of a column's heading. */
const HEADINGS: Record<Layer, [string, string]> = {
  L1: ['EEEEEE', 'd'],
  L2: ['MMM', "'W'I"],
  L3: ['yyyy', 'MMM'],
};

/** Columns share the width, up to a point. */
const COLUMN: ViewStyle = { flex: 1, maxWidth: 56, alignItems: 'center', justifyContent: 'center' };

function Line({
  label,
  labelWidth,
  children,
}: {
  label?: string;
  labelWidth: number;
  children: ReactNode;
}): ReactElement {
  const beside = labelWidth > 0;
  return (
    <View className={beside ? 'flex-row items-center' : ''}>
      <View style={beside ? { width: labelWidth } : undefined}>
        {label ? (
          <Text
            variant="meta"
            weight="semibold"
            tone="heading"
            className={beside ? 'py-1 pr-2' : 'px-1.5 pt-1.5'}
          >
            {label}
          </Text>
        ) : null}
      </View>
      <View className={beside ? 'flex-1 flex-row' : 'flex-row'}>{children}</View>
    </View>
  );
}

function Heading({ layer, column }: { layer: Layer; column: DateRange }): ReactElement {
  const [above, main] = HEADINGS[layer].map((pattern) => format(dayToDate(column.from), pattern));
  return (
    <View style={COLUMN}>
      <Text variant="meta" maxFontSizeMultiplier={1.3}>
        {above}
      </Text>
      <Text variant="meta" weight="semibold" tone="body" maxFontSizeMultiplier={1.3}>
        {main}
      </Text>
    </View>
  );
}

interface RowProps extends PlanLayout {
  row: PlanRow;
  rowIndex: number;
  columnNames: string[];
  onOpen: (cell: PlanCell, title: string) => void;
}

const Row = memo(function Row({
  row,
  rowIndex,
  columnNames,
  cellSize,
  labelWidth,
  onOpen,
}: RowProps): ReactElement {
  const style = { ...COLUMN, height: cellSize + 2 };
  return (
    <Line label={row.label} labelWidth={labelWidth}>
      {row.cells.map((cell, place) => {
        const title = `${row.label}, ${columnNames[place]}`;
        return (
          <Touchable
            key={place}
            aria-label={`${title}. ${describeCell(cell)}`}
            style={style}
            {...gridCell(rowIndex, place)}
            onPress={() => onOpen(cell, title)}
          >
            <CellMark state={cell.state} size={Math.min(32, cellSize - 4)} />
          </Touchable>
        );
      })}
    </Line>
  );
});

interface PlanRowsProps {
  grid: PlanGrid;
  layout: PlanLayout;
  /** Shows only this many, as part of a page. Without it the rows scroll under their headings. */
  firstRows?: number;
}

export function PlanRows({ grid: { layer, columns, rows }, layout, firstRows }: PlanRowsProps): ReactElement {
  const { openCell, cellSheet } = useCellOpener();
  const columnNames = useMemo(() => columns.map((column) => formatPeriod(layer, column)), [layer, columns]);
  const keyOf = ({ areaId, shiftId }: PlanRow): string => `${areaId} ${shiftId}`;
  const renderRow = (row: PlanRow, rowIndex: number): ReactElement => (
    <Row
      key={keyOf(row)}
      row={row}
      rowIndex={rowIndex}
      columnNames={columnNames}
      onOpen={openCell}
      {...layout}
    />
  );
  return (
    <View className={firstRows ? '' : 'flex-1'} {...gridKeys}>
      <View aria-hidden className="mb-1 border-b border-divider pb-1">
        <Line labelWidth={layout.labelWidth}>
          {columns.map((column) => (
            <Heading key={column.from} layer={layer} column={column} />
          ))}
        </Line>
      </View>
      {firstRows ? (
        rows.slice(0, firstRows).map(renderRow)
      ) : (
        <FlatList
          data={rows}
          keyExtractor={keyOf}
          renderItem={({ item, index }) => renderRow(item, index)}
          initialNumToRender={12}
          maxToRenderPerBatch={2}
          updateCellsBatchingPeriod={16}
          windowSize={3}
        />
      )}
      {cellSheet}
    </View>
  );
}
