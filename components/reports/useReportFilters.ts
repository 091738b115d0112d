import { isPlantDate, LAYERS, type ReportQuery, withDefaultRange } from '@tierwalk/domain';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useRouteFilters } from '@/hooks/useRouteFilters';

export interface ReportFiltering {
  query: ReportQuery;
  change: (change: Partial<Record<keyof ReportQuery, string>>) => void;
}

/** The range and layer that the route holds. A link whose dates are the wrong way round keeps only its end. */
export function useReportFilters(): ReportFiltering {
  const { today } = usePlantTime();
  const { filters, setFilters } = useRouteFilters({ from: isPlantDate, to: isPlantDate, layer: LAYERS });
  const reversed = filters.from && filters.to && filters.from > filters.to;
  return {
    query: withDefaultRange(reversed ? { ...filters, from: undefined } : filters, today),
    change: setFilters,
  };
}
