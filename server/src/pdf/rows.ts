import { sumOf } from '@tierwalk/domain';
import type { Row, RowOptions } from './flow';
import { type Content, stack, text } from './text';
import { BODY, colors, GAP, type TextStyle, TYPE } from './theme';

/** A column's width, with what stands in it. Columns without a width share what the others leave. */
export type Column = [width: number | undefined, content?: Content];

export function row(columns: Column[], options: RowOptions = {}): Row {
  const spare = BODY.width - GAP * (columns.length - 1) - sumOf(columns, ([width]) => width ?? 0);
  const share = spare / columns.filter(([width]) => width === undefined).length;
  let x = 0;
  const cells = columns.map(([width = share, content]) => {
    const cell = { x, lines: content?.(width) ?? [] };
    x += width + GAP;
    return cell;
  });
  return { ...options, cells };
}

export const block = (content: Content, options?: RowOptions): Row => row([[undefined, content]], options);

export const ruleAbove: RowOptions['ground'] = (pen, x, y) =>
  pen.rect(x, y, BODY.width, 0.5).fill(colors.line);

export function sectionHeading(title: string, intro?: string, options?: RowOptions): Row {
  const content = stack(text(title, TYPE.section), text(intro, TYPE.meta));
  return block(content, { section: title, spaceBefore: 20, padding: 4, keepWithNext: true, ...options });
}

export function subheading(title: string): Row {
  return block(text(title, TYPE.subhead), { spaceBefore: 10, padding: 3, keepWithNext: true });
}

export const sentence = (words: string): Row => block(text(words, TYPE.body), { padding: 3 });

export interface TableColumn<Item> {
  title: string;
  width?: number;
  align?: TextStyle['align'];
  cell: (item: Item) => string | number | Content;
}

/** Its header repeats on each page. `empty` stands in for a table without items. */
export function* table<Item>(
  columns: TableColumn<Item>[],
  items: readonly Item[],
  empty = '',
): Generator<Row> {
  if (items.length === 0) return yield sentence(empty);
  const header = row(
    columns.map(({ width, title, align }) => [width, text(title, { ...TYPE.label, align })]),
    { padding: 3, keepWithNext: true },
  );
  yield header;
  for (const item of items) {
    const cells = columns.map(({ width, align, cell }): Column => {
      const content = cell(item);
      return [width, typeof content === 'function' ? content : text(content, { ...TYPE.body, align })];
    });
    yield row(cells, { header, padding: 3.5, ground: ruleAbove });
  }
}

interface Figure {
  value: string | number;
  label: string;
  note: string;
}

/** A row of cards, each with one large figure. */
export function figures(items: Figure[]): Row {
  const width = (BODY.width + GAP) / items.length - GAP;
  const leftOf = (place: number): number => place * (width + GAP);
  return {
    spaceBefore: 6,
    padding: 8,
    cells: items.map(({ value, label, note }, place) => ({
      x: leftOf(place) + GAP,
      lines: stack(
        text(value, TYPE.figure),
        text(label, TYPE.strong),
        text(note, TYPE.meta),
      )(width - 2 * GAP),
    })),
    ground: (pen, x, y, height) =>
      items.forEach((_, place) => pen.roundedRect(x + leftOf(place), y, width, height, 6).fill(colors.floor)),
  };
}

/** Keeps some rows on one page, unless they are too long for that. */
export function together(rows: Row[]): Row[] {
  return rows.map((each, place) => ({ ...each, keepWithNext: place < rows.length - 1 }));
}
