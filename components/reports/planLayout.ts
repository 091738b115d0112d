import { type DateRange, earlier, later, type Layer, planColumns, type PlantDate } from '@tierwalk/domain';
import type { LayoutChangeEvent } from 'react-native';
import { useWidth } from '@/hooks/useWidth';
import { useMeasuredWidth } from './useMeasuredWidth';

const MOST_COLUMNS = 31;

/** Cells fit a thumb, except days at a desk, where a month fits. On a phone the label stands above them. */
const SIZES = {
  phone: { cell: 44, label: 0 },
  tablet: { cell: 44, label: 120 },
  desk: { cell: 25, label: 136 },
};

export interface PlanLayout {
  cellSize: number;
  labelWidth: number;
}

interface MeasuredLayout {
  layout: PlanLayout;
  /** 0 until the grid's view has been measured. */
  columnsPerPage: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function usePlanLayout(layer: Layer): MeasuredLayout {
  const { isPhone, isDesk } = useWidth();
  const [width, onLayout] = useMeasuredWidth();
  const { cell, label } = isPhone ? SIZES.phone : isDesk && layer === 'L1' ? SIZES.desk : SIZES.tablet;
  const fitting = Math.max(1, Math.floor((width - label) / cell));
  const columnsPerPage = width && Math.min(isPhone ? 7 : MOST_COLUMNS, fitting);
  return {
    layout: { cellSize: cell, labelWidth: label && Math.max(label, width - columnsPerPage * cell) },
    columnsPerPage,
    onLayout,
  };
}

/** Cuts a range into pages of columns, the newest page first and full. */
export function planPages(range: DateRange, layer: Layer, columnsPerPage: number): DateRange[] {
  const columns = planColumns(range, layer);
  const pages: DateRange[] = [];
  while (columnsPerPage > 0 && columns.length > 0) {
    const { from, to } = columns
      .splice(-columnsPerPage)
      .reduce((page, column) => ({ ...page, to: column.to }));
    pages.push({ from: later(from, range.from), to: earlier(to, range.to) });
  }
  return pages;
}

/** The place of the page that holds a date, or of the nearest one. */
export function pageAt(pages: DateRange[], date: PlantDate): number {
  const place = pages.findIndex(({ from }) => from <= date);
  return place < 0 ? pages.length - 1 : place;
}
