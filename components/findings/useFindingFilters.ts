import {
  CAUSES,
  FINDING_STATUS_FILTERS,
  type FindingFilters,
  isId,
  isPlantDate,
  LAYERS,
  SEVERITIES,
} from '@tierwalk/domain';
import type { FilterValues } from '@/components/filters/filters';
import { anyText, type FiltersOf, useRouteFilters } from '@/hooks/useRouteFilters';

const RULES = {
  status: FINDING_STATUS_FILTERS,
  owner: isId,
  area: isId,
  severity: SEVERITIES,
  overdue: ['true'],
  standing: ['true'],
  question: isId,
  layer: LAYERS,
  category: anyText,
  cause: CAUSES,
  from: isPlantDate,
  to: isPlantDate,
  q: anyText,
} as const;

export interface FindingFiltering {
  /** As the route holds them, with the status that is in force. */
  values: FiltersOf<typeof RULES>;
  /** As the API takes them. */
  filters: FindingFilters;
  /** Whether the route holds any. */
  narrowed: boolean;
  change: (change: FilterValues) => void;
  search: (q: string) => void;
  clear: () => void;
}

/** The plain list shows what is not closed. A link or a search that names no status looks through them all. */
export function useFindingFilters(): FindingFiltering {
  const { filters: inRoute, setFilters, clearFilters } = useRouteFilters(RULES);
  const narrowed = Object.keys(inRoute).length > 0;
  const status = inRoute.status ?? (narrowed ? 'all' : 'unclosed');
  return {
    values: { ...inRoute, status },
    filters: { ...inRoute, status, overdue: inRoute.overdue && true, standing: inRoute.standing && true },
    narrowed,
    // Only a closed finding has a cause, so choosing one among the unclosed would show nothing.
    change: (change) =>
      setFilters({ ...change, status: change.cause ? 'closed' : (change.status ?? status) || 'all' }),
    search: (q) => setFilters({ q }),
    clear: clearFilters,
  };
}
