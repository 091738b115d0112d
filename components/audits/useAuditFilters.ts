import {
  AUDIT_STATUSES,
  type AuditFilters,
  type DateRange,
  earlier,
  isId,
  isPlantDate,
  lastPlannedDay,
  later,
  LAYERS,
  type PlantDate,
} from '@tierwalk/domain';
import type { FilterValues } from '@/components/filters/filters';
import { lastDays } from '@/components/ui/dates';
import { usePlantTime } from '@/hooks/usePlantTime';
import { type FiltersOf, useRouteFilters } from '@/hooks/useRouteFilters';

const RULES = {
  from: isPlantDate,
  to: isPlantDate,
  layer: LAYERS,
  area: isId,
  person: isId,
  status: AUDIT_STATUSES,
  unassigned: ['true'],
} as const;

export interface AuditFiltering {
  /** As the route holds them. */
  values: FiltersOf<typeof RULES>;
  /** As the API takes them, with the range that is in force. */
  filters: AuditFilters & DateRange;
  change: (change: FilterValues) => void;
  clear: () => void;
}

export const next14Days = (from: PlantDate): DateRange => ({ from, to: lastPlannedDay(from) });

/** Until dates are chosen the list looks back, or ahead where its filters ask for audits that are still to do. */
export function useAuditFilters(): AuditFiltering {
  const { today } = usePlantTime();
  const { filters: values, setFilters, clearFilters } = useRouteFilters(RULES);
  const usual =
    values.status === 'scheduled' || values.unassigned ? next14Days(today) : lastDays(30, values.to ?? today);
  const to = values.to ?? later(usual.to, values.from ?? today);
  return {
    values,
    filters: {
      ...values,
      unassigned: values.unassigned && true,
      from: values.from ?? earlier(usual.from, to),
      to,
    },
    change: setFilters,
    clear: clearFilters,
  };
}
