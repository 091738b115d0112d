import { type Cell, type SheetRow, wordKey } from './sheet';
import { flagOf } from './words';

export const isLayerTitle = (title: Cell): boolean => /^(l|layer|level|tier)[123]$/.test(wordKey(title));

interface Grid {
  titles: Cell[];
  rows: SheetRow[];
}

/** Many forms tick a column for each layer. The first of those columns becomes one list of the ticked layers. */
export function withLayersJoined(titles: Cell[], rows: SheetRow[]): Grid {
  const ticked = [...titles.keys()].filter((column) => isLayerTitle(titles[column] ?? ''));
  if (ticked.length < 2) return { titles, rows };

  const joined = (cells: Cell[], list: string): Cell[] =>
    cells.map((cell, column) => (column === ticked[0] ? list : ticked.includes(column) ? '' : cell));
  const layersOf = (cells: Cell[]): Cell[] =>
    ticked.flatMap((column) => {
      const mark = cells[column] || 'no';
      const flag = flagOf(mark);
      // A mark that is neither a tick nor a blank is passed on, to be reported.
      if (flag === undefined) return `${titles[column]}: ${mark}`;
      return flag ? (titles[column] ?? []) : [];
    });
  return {
    titles: joined(titles, 'Layers (ticked)'),
    rows: rows.map(({ line, cells }) => ({ line, cells: joined(cells, layersOf(cells).join(' ')) })),
  };
}
