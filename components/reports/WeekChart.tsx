import { formatDone, type WeekBar } from '@tierwalk/domain';
import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { BarChart, type BarChartRenderBarProps, type BarChartSeries } from 'react-native-chart-kit/v2';
import { ClipPath, Defs, G, Rect, Text } from 'react-native-svg';
import { formatWeek } from '@/components/ui/dates';
import { colors, fonts, tones } from '@/config/theme';
import { useWidth } from '@/hooks/useWidth';
import { useMeasuredWidth } from './useMeasuredWidth';

const NARROWEST_LABELLED_BAR = 28;

/** `rest` fills a column up to the common height, as its track. */
type Column = Record<'done' | 'missed' | 'rest', number> & Record<'from', string>;

export const OUTCOMES = [
  { yKey: 'done', label: 'Done', color: colors.brand },
  { yKey: 'missed', label: 'Missed', color: tones.danger.solid },
] as const;
const SERIES: BarChartSeries<Column>[] = [...OUTCOMES, { yKey: 'rest', color: colors.divider }];

const THEME = {
  background: colors.white,
  plotBackground: colors.white,
  mutedText: colors.secondary,
  typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
};

/** A column's segments share one rounded outline. Its track, the topmost, draws that and the week's Done%. */
function Segment({ bar, fill, chartId }: BarChartRenderBarProps<Column> & { chartId: string }): ReactElement {
  const { x, y, width, height, raw: column } = bar;
  const outline = `${chartId}-${bar.dataIndex}`;
  const segment = (
    <Rect x={x} y={y} width={width} height={height} fill={fill} clipPath={`url(#${outline})`} />
  );
  if (bar.seriesKey !== 'rest' || !column) return segment;
  const columnHeight = (height * (column.done + column.missed + column.rest)) / column.rest;
  return (
    <G>
      <Defs>
        <ClipPath id={outline}>
          <Rect x={x} y={y} width={width} height={columnHeight} rx={Math.min(8, width / 4)} />
        </ClipPath>
      </Defs>
      {segment}
      {width >= NARROWEST_LABELLED_BAR && (
        <Text
          x={x + width / 2}
          y={y - 7}
          textAnchor="middle"
          fontFamily={fonts.semibold}
          fontSize={12}
          fill={colors.heading}
        >
          {formatDone(column)}
        </Text>
      )}
    </G>
  );
}

export function WeekChart({ weeks, label }: { weeks: WeekBar[]; label: string }): ReactElement {
  const chartId = useId().replace(/\W/g, '');
  const height = useWidth().isPhone ? 176 : 208;
  const [width, onLayout] = useMeasuredWidth();
  const top = 1.05 * Math.max(1, ...weeks.map(({ done, missed }) => done + missed));
  const columns = weeks.map(({ from, done, missed }) => ({ from, done, missed, rest: top - done - missed }));
  return (
    // The chart brings margins of its own.
    <View testID="week-chart" onLayout={onLayout} className="-ml-3 -mr-4 overflow-hidden" style={{ height }}>
      {width > 0 && (
        <BarChart
          mode="stacked"
          data={columns}
          xKey="from"
          series={SERIES}
          yDomain={[0, top]}
          width={width}
          height={height}
          barWidthRatio={Math.min(0.98, weeks.length / 4)}
          theme={THEME}
          legend={false}
          showHorizontalGridLines={false}
          showYAxisLabels={false}
          formatYLabel={() => ''}
          formatXLabel={(from) => formatWeek(String(from))}
          renderBar={(props) => <Segment {...props} chartId={chartId} />}
          accessibilityLabel={label}
        />
      )}
    </View>
  );
}
