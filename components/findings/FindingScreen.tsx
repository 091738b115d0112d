import { type FindingDetail, findingLabel, type ReassignInput } from '@tierwalk/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { AnswerGiven } from '@/components/audits/AnswerGiven';
import { openAudit } from '@/components/navigation/links';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ClipboardCheck, RotateCcw } from '@/components/ui/icons';
import { type Query, QueryView, StaleNotice } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useUnsavedChanges } from '@/hooks/useUnsavedChanges';
import { useFindingQuery } from '@/store/api/findings';
import { Assignment } from './Assignment';
import { FindingBadges } from './FindingBadges';
import { FindingFix } from './FindingFix';
import { FindingHistory } from './FindingHistory';
import { MoveBar } from './MoveBar';
import { useMoves } from './useMoves';

const page = { narrow: true, fallback: '/findings' } as const;

function LoadedFinding({ finding, query }: { finding: FindingDetail; query: Query<unknown> }): ReactElement {
  const { question, status, ownerId, dueDate } = finding;
  const assignment = useForm<ReassignInput>({ values: { ownerId, dueDate } });
  const moves = useMoves(finding);
  const movable = moves.allowed.length > 0;
  const { note, afterPhotoId } = moves.form.formState.dirtyFields;
  useUnsavedChanges(
    assignment.formState.isDirty || (movable && Boolean(note || afterPhotoId)),
    page.fallback,
  );
  return (
    <DetailScreen
      {...page}
      title={`Finding ${findingLabel(finding.number)}`}
      subtitle={`${finding.areaName} · ${finding.layer}`}
      onRefresh={query.refetch}
      footer={
        (movable ? !moves.folded : moves.error) && <MoveBar moves={moves} areaName={finding.areaName} />
      }
    >
      <StaleNotice query={query} />
      <Card stripe={status === 'closed' ? 'success' : 'danger'}>
        <FindingBadges finding={finding} />
        <Text variant="section" heading={2}>
          {question.text}
        </Text>
        <AnswerGiven question={question} answer={finding.answer} />
        {question.reactionPlan && status === 'open' ? (
          <Callout title="Reaction plan" message={question.reactionPlan} />
        ) : null}
        <Assignment finding={finding} form={assignment} />
      </Card>
      <FindingFix finding={finding} />
      <FindingHistory finding={finding} />
      <View className="flex-row flex-wrap gap-2">
        {finding.auditReadable && (
          <Button
            variant="secondary"
            className="grow"
            icon={ClipboardCheck}
            label="See the whole audit"
            onPress={() => openAudit(finding.auditId)}
          />
        )}
        {movable && moves.folded && (
          <Button
            variant="secondary"
            className="grow"
            icon={RotateCcw}
            label="Reopen"
            onPress={moves.unfold}
          />
        )}
      </View>
    </DetailScreen>
  );
}

export function FindingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFindingQuery(id);
  useRefetchOnFocus(query);
  return (
    <QueryView
      query={query}
      frame={(state) => (
        <DetailScreen {...page} title="Finding">
          {state}
        </DetailScreen>
      )}
    >
      {(finding) => <LoadedFinding key={finding.id} finding={finding} query={query} />}
    </QueryView>
  );
}
