import {
  describeCounts,
  describeExceptions,
  formatDone,
  type Layer,
  layerTitle,
  type Report,
  totalCounts,
  type WeekBar,
  weekBars,
} from '@tierwalk/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { openAudits } from '@/components/navigation/links';
import { Card } from '@/components/ui/Card';
import { formatRange, formatWeek } from '@/components/ui/dates';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIsAdmin } from '@/hooks/useSession';
import { queryOf } from './links';
import { OUTCOMES, WeekChart } from './WeekChart';

const legend = (
  <View className="flex-row gap-2.5">
    {OUTCOMES.map(({ label, color }) => (
      <View key={label} className="flex-row items-center gap-1">
        <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: color }} />
        <Text variant="meta">{label}</Text>
      </View>
    ))}
  </View>
);

/** One layer's bars, its totals, and behind those the same figures as text. */
export function CompletionCard({ report, layer }: { report: Report; layer: Layer }): ReactElement {
  const seesAllAudits = useIsAdmin();
  const [listed, setListed] = useState(false);
  const title = layerTitle(layer);
  const weeks = weekBars(report, layer);
  const total = totalCounts(weeks);
  const openWeek = (week: WeekBar): void => {
    setListed(false);
    openAudits(queryOf(week));
  };
  return (
    <Card title={title} trailing={legend} className="md:shrink md:grow md:basis-[300px]">
      <WeekChart weeks={weeks} label={`${layer} by week: ${describeCounts(total)}`} />
      <View className="-my-2">
        <ListRow
          title={`${formatDone(total)} · ${total.done} done, ${total.missed} missed`}
          meta={describeExceptions(total)}
          trailing={
            <Text variant="label" tone="brand">
              By week
            </Text>
          }
          onPress={() => setListed(true)}
        />
      </View>
      <Sheet open={listed} title={title} onClose={() => setListed(false)}>
        <View>
          {[...weeks].reverse().map((week) => (
            <ListRow
              key={week.week}
              title={`${formatWeek(week.from)} · ${formatRange(week.from, week.to, report.to)}`}
              meta={describeCounts(week)}
              trailing={<Text variant="strong">{formatDone(week)}</Text>}
              onPress={seesAllAudits ? () => openWeek(week) : undefined}
            />
          ))}
        </View>
      </Sheet>
    </Card>
  );
}
