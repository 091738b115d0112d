import {
  type DateRange,
  describeCell,
  describeDates,
  describeMonth,
  dotted,
  groupBy,
  type Layer,
  layerTitle,
  type PlanGrid,
  planHoles,
  weekdayOf,
  weekKey,
} from '@tierwalk/domain';
import type { Line, Pen, Row } from '../../../pdf/flow';
import { block, row, sectionHeading, subheading, table } from '../../../pdf/rows';
import { type Content, space, text, write } from '../../../pdf/text';
import { TYPE } from '../../../pdf/theme';
import { drawMark, legend, MARK_SIZE } from './cellMarks';
import type { Evidence } from './evidence';

const CELLS_WIDTH = 392;

/** How many columns fit across a page, and the two lines that head each. */
const SCALES: Record<Layer, { across: number; head: (column: DateRange) => string[] }> = {
  L1: {
    across: 35,
    head: ({ from }) => ['MTWTFSS'.charAt(weekdayOf(from) - 1), String(Number(from.slice(8)))],
  },
  L2: { across: 14, head: ({ from }) => weekKey(from).split('-') },
  L3: { across: 14, head: ({ from }) => describeMonth(from).split(' ').reverse() },
};

function strip<Item>(
  items: Item[],
  pitch: number,
  height: number,
  drawItem: (pen: Pen, item: Item, x: number, y: number) => void,
): Content {
  const draw: Line['draw'] = (pen, x, y) =>
    items.forEach((item, place) => drawItem(pen, item, x + place * pitch, y));
  return () => [{ height, draw }];
}

/** Every row of the grid, for as many columns from `start` as fit across. */
function* band({ layer, columns, rows }: PlanGrid, start: number): Generator<Row> {
  const { across, head } = SCALES[layer];
  const pitch = CELLS_WIDTH / across;
  const shown = columns.slice(start, start + across);
  const dates = describeDates(shown.reduce(({ from }, { to }) => ({ from, to })));
  const heads = strip(shown, pitch, 17, (pen, column, x, y) =>
    head(column).forEach((words, line) =>
      write(pen, words, { ...TYPE.tick, align: 'center' }, x, y + line * 9, pitch),
    ),
  );
  const header = row(
    [
      [undefined, text(`${layer}\n${dates}`, TYPE.tick)],
      [CELLS_WIDTH, heads],
    ],
    {
      spaceBefore: start > 0 ? 10 : 0,
      padding: 1,
      keepWithNext: true,
    },
  );
  yield header;
  for (const { label, cells } of rows) {
    const marks = strip(cells.slice(start, start + across), pitch, MARK_SIZE, (pen, { state }, x, y) =>
      drawMark(pen, state, x + (pitch - MARK_SIZE) / 2, y),
    );
    yield row(
      [
        [undefined, text(label, TYPE.small)],
        [CELLS_WIDTH, marks],
      ],
      { header, padding: 0.75 },
    );
  }
}

/** One line for each period and reason, so that a closure of the whole plant is not a hundred lines. */
function holes(grid: PlanGrid): Iterable<Row> {
  const groups = groupBy(planHoles(grid), ({ column, cell }) => dotted(column.from, describeCell(cell)));
  return table(
    [
      {
        title: `${grid.layer} holes`,
        width: grid.layer === 'L1' ? 64 : 124,
        cell: ([{ column }]) => describeDates(column),
      },
      { title: 'Reason', width: 190, cell: ([{ cell }]) => describeCell(cell) },
      {
        title: 'Where',
        cell: (cells) =>
          cells.length > 1 && cells.length === grid.rows.length
            ? 'Everywhere'
            : cells.map((hole) => hole.row.label).join(', '),
      },
    ],
    [...groups.values()].sort(([a], [b]) => a.column.from.localeCompare(b.column.from)),
    'No audit was missed or called off.',
  );
}

export function* planAgainstActual(title: string, { grids }: Evidence): Generator<Row> {
  yield sectionHeading(title, 'Each grid is followed by the reason for each of its holes.', {
    startsPage: true,
  });
  yield block(legend, { padding: 3, keepWithNext: true });
  for (const grid of grids) {
    yield subheading(layerTitle(grid.layer));
    for (let start = 0; start < grid.columns.length; start += SCALES[grid.layer].across)
      yield* band(grid, start);
    yield block(space(6), { keepWithNext: true });
    yield* holes(grid);
  }
}
