import { type AreaGap, counted, describeGap, type Report, type ReportQuery } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openAudits, openFindings } from '@/components/navigation/links';
import { scheduleHref } from '@/components/schedules/plans';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useIsAdmin } from '@/hooks/useSession';
import { IN_CARD_ROW } from './CardRow';
import { queryOf } from './links';
import { ShortList } from './ShortList';

/** Where an admin can close a gap, or see the audits behind it. */
function nextStep(gap: AreaGap, query: ReportQuery): { label: string; onPress: () => void } | undefined {
  const pair = { layer: gap.layer, area: gap.areaId };
  switch (gap.reason) {
    case 'no_schedule':
      return { label: 'Schedule', onPress: () => router.push(scheduleHref(gap)) };
    case 'no_questions':
      return { label: 'Questions', onPress: () => router.push({ pathname: '/questions', params: pair }) };
    case 'missed':
      return { label: 'Audits', onPress: () => openAudits({ ...query, ...pair, status: 'missed' }) };
    case 'still_open':
      return { label: 'Audits', onPress: () => openAudits({ ...query, ...pair }) };
    default:
      return undefined;
  }
}

function AreaGapRow({ gap, query }: { gap: AreaGap; query: ReportQuery }): ReactElement {
  const step = useIsAdmin() ? nextStep(gap, query) : undefined;
  const title = `${gap.areaName} · ${gap.layer}`;
  return (
    <View className="flex-row items-center gap-2 border-t border-divider">
      <View className="flex-1">
        <ListRow
          title={title}
          meta={describeGap(gap)}
          divider={false}
          chevron={!step}
          onPress={() => openFindings({ ...query, area: gap.areaId, layer: gap.layer })}
        />
      </View>
      {step && <Pill {...step} aria-label={`${step.label}: ${title}`} />}
    </View>
  );
}

export function GapsCard({ report }: { report: Report }): ReactElement {
  const { areas, questions } = report.gaps;
  const query = queryOf(report);
  return (
    <Card title="Coverage gaps" aria-label="Coverage gaps" className={IN_CARD_ROW}>
      <ShortList items={areas} first={3} empty="No area went without an audit.">
        {(gap) => <AreaGapRow key={gap.areaId + gap.layer} gap={gap} query={query} />}
      </ShortList>
      {questions.length > 0 && (
        <>
          <Text variant="overline" heading={3} className="pt-2">
            {counted(questions.length, 'question')} not answered
          </Text>
          <ShortList items={questions} first={2}>
            {({ questionId, questionText }) => (
              <ListRow
                key={questionId}
                title={questionText}
                onPress={() => openFindings({ question: questionId, layer: query.layer })}
              />
            )}
          </ShortList>
        </>
      )}
    </Card>
  );
}
