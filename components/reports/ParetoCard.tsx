import { type FindingsReport, formatShare, type ParetoKind, sumOf } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { openFindings } from '@/components/navigation/links';
import { Card } from '@/components/ui/Card';
import { optionsOf } from '@/components/ui/options';
import { Segmented } from '@/components/ui/Segmented';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { IN_CARD_ROW } from './CardRow';
import { CountBar } from './CountBar';
import { queryOf } from './links';
import { ShortList } from './ShortList';

const LABELS: Record<ParetoKind, string> = { area: 'Area', category: 'Category', cause: 'Cause' };

export function ParetoCard({ report }: { report: FindingsReport }): ReactElement {
  const { filters, setFilters } = useRouteFilters({ by: ['category', 'cause'] });
  const kind: ParetoKind = filters.by ?? 'area';
  const bars = report.pareto[kind];
  const most = Math.max(...bars.map(({ count }) => count));
  const shareUpTo = (place: number): string =>
    formatShare(
      sumOf(bars.slice(0, place + 1), ({ count }) => count),
      report.opened,
    );
  return (
    <Card title="Where findings come from" className={IN_CARD_ROW}>
      <Segmented
        hideLabel
        label="Count findings by"
        options={optionsOf(LABELS)}
        value={kind}
        onChange={(by) => setFilters({ by })}
      />
      <ShortList key={kind} items={bars} first={7} empty="No finding opened on these dates.">
        {({ key, label, count }, place) => (
          <CountBar
            key={key ?? ''}
            label={label}
            count={count}
            most={most}
            note={`${shareUpTo(place)} cumulative`}
            tone={key ? 'brand' : 'neutral'}
            onPress={key ? () => openFindings({ ...queryOf(report), [kind]: key }) : undefined}
          />
        )}
      </ShortList>
    </Card>
  );
}
