import { LIMITS } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatRange } from '@/components/ui/dates';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { ChevronLeft, ChevronRight } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { usePageLayout } from '@/components/ui/usePage';
import { useBottomInset } from '@/hooks/useBottomInset';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { REPORT_TITLES } from './links';
import { PlanHoles } from './PlanHoles';
import { usePlanLayout } from './planLayout';
import { PlanLegend } from './PlanLegend';
import { PlanRows } from './PlanRows';
import { ReportFilterBar } from './ReportFilterBar';
import { ReportView } from './ReportView';
import { type PlanPage, usePlanPage } from './usePlanPage';
import { useReportFilters } from './useReportFilters';

function Pager({ dates, showEarlier, showLater }: PlanPage): ReactElement {
  const { today } = usePlantTime();
  return (
    <View className="flex-row items-center justify-between md:justify-center md:gap-4">
      <IconButton icon={ChevronLeft} label="Earlier" disabled={!showEarlier} onPress={showEarlier} />
      <Text variant="cardTitle" heading={2} aria-live="polite" className="shrink text-center md:min-w-44">
        {formatRange(dates.from, dates.to, today)}
      </Text>
      <IconButton icon={ChevronRight} label="Later" disabled={!showLater} onPress={showLater} />
    </View>
  );
}

export function PlanScreen(): ReactElement {
  const { column, gutter } = usePageLayout({});
  const bottom = useBottomInset();
  const filtering = useReportFilters();
  const query = { ...filtering.query, layer: filtering.query.layer ?? 'L1' };
  const { filters, setFilters } = useRouteFilters({ view: ['reasons'] });
  const listsReasons = filters.view === 'reasons';
  const { layout, columnsPerPage, onLayout } = usePlanLayout(query.layer);
  const page = usePlanPage(query, listsReasons ? LIMITS.planGridDays : columnsPerPage);
  const otherView = listsReasons
    ? { label: 'Grid', onPress: () => setFilters({ view: null }) }
    : { label: 'Reasons', onPress: () => setFilters({ view: 'reasons' }) };
  return (
    <DetailScreen title={REPORT_TITLES.plan} fallback="/reports" scroll={false} action={otherView}>
      <View className="flex-1 gap-2 pt-2" style={{ ...column, paddingBottom: gutter + bottom }}>
        <ReportFilterBar {...filtering} query={query} layers="one" />
        <View className="flex-1 overflow-hidden rounded-2xl border border-line bg-white px-2 pt-1 md:px-4">
          <Pager {...page} />
          <View testID="plan" className="flex-1" onLayout={onLayout}>
            <ReportView result={page.result} className="flex-1">
              {(grid) =>
                listsReasons ? (
                  <PlanHoles grid={grid} />
                ) : (
                  <View className="flex-1">
                    <PlanRows grid={grid} layout={layout} />
                    <View className="border-t border-divider px-1.5 py-2.5 md:px-0">
                      <PlanLegend grid={grid} />
                    </View>
                  </View>
                )
              }
            </ReportView>
          </View>
        </View>
      </View>
    </DetailScreen>
  );
}
