import { skipToken } from '@reduxjs/toolkit/query';
import type { DateRange, PlanGrid, ReportQuery } from '@tierwalk/domain';
import { useState } from 'react';
import type { Query } from '@/components/ui/QueryView';
import { usePlantTime } from '@/hooks/usePlantTime';
import { usePlanGridQuery } from '@/store/api/reports';
import { pageAt, planPages } from './planLayout';

export interface PlanPage {
  result: Query<PlanGrid>;
  dates: DateRange;
  /** Each is missing at its end of the range. */
  showEarlier?: () => void;
  showLater?: () => void;
}

/** Loads the grid one page of columns at a time, from the page nearest to today. */
export function usePlanPage({ layer, ...range }: Required<ReportQuery>, columnsPerPage: number): PlanPage {
  const { today } = usePlantTime();
  const [date, setDate] = useState<string>();
  const pages = planPages(range, layer, columnsPerPage);
  const place = pageAt(pages, date ?? today);
  const dates = pages[place];
  const turnTo = (page: DateRange | undefined) => page && (() => setDate(page.to));
  return {
    result: usePlanGridQuery(dates ? { ...dates, layer } : skipToken),
    dates: dates ?? range,
    showEarlier: turnTo(pages[place + 1]),
    showLater: turnTo(pages[place - 1]),
  };
}
