import { Platform } from 'react-native';

const STEPS: Partial<Record<string, [rows: number, columns: number]>> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  Home: [0, -Infinity],
  End: [0, Infinity],
};

function onKeyDown(event: KeyboardEvent): void {
  const step = STEPS[event.key];
  const { row, column } = (event.target as HTMLElement).dataset;
  // Alt and Cmd with an arrow are the browser's Back and Forward.
  if (!step || !row || event.altKey || event.metaKey) return;
  event.preventDefault();
  const grid = event.currentTarget as HTMLElement;
  const cells = grid.querySelectorAll<HTMLElement>(`[data-row="${Number(row) + step[0]}"]`);
  cells[Math.max(0, Math.min(cells.length - 1, Number(column) + step[1]))]?.focus();
}

/** Spread on the view around a grid, so that in a browser the arrow keys, Home and End move among its cells. */
export const gridKeys: object = Platform.OS === 'web' ? { onKeyDown } : {};

/** Spread on each cell. Tab stops once in each row. */
export function gridCell(row: number, column: number): object {
  return Platform.OS === 'web' ? { dataSet: { row, column }, tabIndex: column === 0 ? 0 : -1 } : {};
}
