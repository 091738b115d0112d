import { LAYERS, rangeProblem } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { DateRangePicker } from '@/components/ui/DateRangePicker';
import { plainOptions } from '@/components/ui/options';
import { Pills } from '@/components/ui/Pills';
import { usePlantTime } from '@/hooks/usePlantTime';
import type { ReportFiltering } from './useReportFilters';
import { View } from 'react-native';

const EACH_LAYER = plainOptions(LAYERS);
const LAYER_OPTIONS = { any: [{ value: '', label: 'All' }, ...EACH_LAYER], one: EACH_LAYER };

export function LayerPills({
  query,
  change,
  layers = 'any',
}: ReportFiltering & { layers?: keyof typeof LAYER_OPTIONS }): ReactElement {
  return (
    <Pills
      label="Layer"
      options={LAYER_OPTIONS[layers]}
      value={query.layer ?? ''}
      onChange={(layer) => change({ layer })}
    />
  );
}

export function ReportRange({ query, change }: ReportFiltering): ReactElement {
  const { today } = usePlantTime();
  return <DateRangePicker value={query} onChange={change} today={today} validate={rangeProblem} />;
}

interface ReportFilterBarProps extends ReportFiltering {
  /** Whether the report takes any layers, exactly one, or no choice of them. */
  layers?: keyof typeof LAYER_OPTIONS | 'none';
}

export function ReportFilterBar({ layers, ...filtering }: ReportFilterBarProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {layers !== 'none' && <LayerPills {...filtering} layers={layers} />}
      <ReportRange {...filtering} />
    </View>
  );
}
