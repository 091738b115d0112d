import { skipToken } from '@reduxjs/toolkit/query';
import {
  byId,
  counted,
  type SchedulePreview as Preview,
  scheduleInput,
  type ScheduleInput,
} from '@tierwalk/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { formatPeriod } from '@/components/ui/dates';
import { TriangleAlert } from '@/components/ui/icons';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { usePeople } from '@/hooks/usePeople';
import { usePlant } from '@/hooks/useSession';
import { useSchedulePreviewQuery } from '@/store/api/schedules';
import { describeWarning } from './wording';

const SHOWN_AT_FIRST = 6;

function ComingAudits({
  audits,
  layer,
}: Pick<Preview, 'audits'> & Pick<ScheduleInput, 'layer'>): ReactElement {
  const shifts = byId(usePlant().shifts);
  const { nameOf } = usePeople();
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? audits : audits.slice(0, SHOWN_AT_FIRST);
  const describePeriod = ({ shiftId, periodStart, periodEnd }: Preview['audits'][number]): string => {
    const period = formatPeriod(layer, { from: periodStart, to: periodEnd });
    return shiftId ? `${period} · ${shifts.get(shiftId)?.name ?? ''}` : period;
  };
  if (audits.length === 0) return <Text>No audit is due in the next 14 days.</Text>;
  return (
    <>
      <View role="list" aria-label="Coming audits">
        {shown.map((audit) => (
          <View
            key={`${audit.periodStart} ${audit.shiftId}`}
            role="listitem"
            className="flex-row justify-between gap-3 border-t border-divider py-2.5"
          >
            <Text className="max-w-[60%]">{describePeriod(audit)}</Text>
            <Text
              variant="strong"
              tone={audit.assigneeId ? 'heading' : 'warning'}
              className="flex-1 text-right"
            >
              {audit.assigneeId ? nameOf(audit.assigneeId) : 'Unassigned'}
            </Text>
          </View>
        ))}
      </View>
      {shown.length < audits.length && (
        <Button variant="ghost" label={`Show all ${audits.length}`} onPress={() => setShowAll(true)} />
      )}
    </>
  );
}

/** What saving the surrounding form would do, as the server's planner sees it. */
export function SchedulePreview(): ReactElement | null {
  const values = useWatch<ScheduleInput>();
  // The store freezes a query's argument, and the form goes on changing its own.
  const draft = scheduleInput.isValidSync(values) ? structuredClone(values) : undefined;
  const query = useSchedulePreviewQuery(draft ?? skipToken);
  if (!draft) return null;
  const preview = query.data;
  return (
    <>
      {preview?.warnings.map((warning) => (
        <Callout
          key={warning}
          tone="warning"
          icon={TriangleAlert}
          {...describeWarning(warning, draft.layer, preview)}
        >
          {(warning === 'no_questions' || warning === 'crowded_out') && (
            <Button
              variant="secondary"
              label="Open the question bank"
              className="self-start"
              onPress={() => router.push('/questions')}
            />
          )}
        </Callout>
      ))}
      <Card
        title="Who gets what"
        trailing={
          preview && <Text variant="meta">{counted(preview.bankCount, 'question')} to draw from</Text>
        }
      >
        <QueryView query={query}>
          {({ audits }) => <ComingAudits audits={audits} layer={draft.layer} />}
        </QueryView>
      </Card>
    </>
  );
}
