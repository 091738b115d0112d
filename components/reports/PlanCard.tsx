import type { ReportQuery } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { formatRange } from '@/components/ui/dates';
import { ArrowRight } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { openReport, REPORT_TITLES } from './links';
import { usePlanLayout } from './planLayout';
import { PlanLegend } from './PlanLegend';
import { PlanRows } from './PlanRows';
import { ReportView } from './ReportView';
import { usePlanPage } from './usePlanPage';

const FIRST_ROWS = 9;

/** The top of the grid, on the desk's Reports page. */
export function PlanCard({ query }: { query: ReportQuery }): ReactElement {
  const layer = query.layer ?? 'L1';
  const { layout, columnsPerPage, onLayout } = usePlanLayout(layer);
  const { result } = usePlanPage({ ...query, layer }, columnsPerPage);
  return (
    <Card title={REPORT_TITLES.plan} trailing={result.data && <PlanLegend grid={result.data} />}>
      <View onLayout={onLayout}>
        <ReportView result={result}>
          {(grid) => (
            <View>
              <PlanRows grid={grid} layout={layout} firstRows={FIRST_ROWS} />
              <View className="-mb-2 flex-row items-center justify-between">
                <Text variant="meta">
                  {grid.layer} · {formatRange(grid.from, grid.to)}
                  {grid.rows.length > FIRST_ROWS && ` · ${FIRST_ROWS} of ${grid.rows.length} rows`}
                </Text>
                <Button
                  variant="ghost"
                  iconAfter={ArrowRight}
                  label="Whole grid and reasons"
                  onPress={() => openReport('plan', query)}
                />
              </View>
            </View>
          )}
        </ReportView>
      </View>
    </Card>
  );
}
