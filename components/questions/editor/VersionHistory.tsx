import {
  ANSWER_TYPE_LABELS,
  changedFields,
  CHOICE_LABELS,
  QUESTION_LABELS,
  type QuestionField,
  type QuestionVersion,
  SEVERITY_LABELS,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { formatInstant } from '@/components/ui/dates';
import { Text } from '@/components/ui/Text';
import { usePlantTime } from '@/hooks/usePlantTime';
import { usePlant } from '@/hooks/useSession';
import { useTeamChoices } from '../useChoices';
import { describeLayers, type Named, namesOf } from '../wording';

function describeField(question: QuestionVersion, field: QuestionField, named: Named[]): string {
  const value = {
    ...question,
    answerType: ANSWER_TYPE_LABELS[question.answerType],
    expected: question.expected && CHOICE_LABELS[question.expected],
    severity: SEVERITY_LABELS[question.severity],
    layers: describeLayers(question.layers),
  }[field];
  if (typeof value === 'boolean') return value ? 'On' : 'Off';
  return (Array.isArray(value) ? namesOf(named, value).join(', ') : String(value ?? '')) || 'none';
}

/** Each version with its wording, and what else it changed. */
export function VersionHistory({ versions }: { versions: QuestionVersion[] }): ReactElement {
  const time = usePlantTime();
  const named = [...usePlant().areas, ...useTeamChoices().teams];
  return (
    <Card title="Versions">
      <Text variant="meta">Saving makes a new version. Past answers keep the one that was asked.</Text>
      {versions.map((version, place) => {
        const before = versions[place + 1] ?? version;
        return (
          <View key={version.version} className="gap-1 border-t border-divider pt-3">
            <Text variant="meta">
              <Text variant="strong">Version {version.version}</Text> · {version.createdByName} ·{' '}
              {formatInstant(version.createdAt, time)}
            </Text>
            <Text tone="heading">{version.text}</Text>
            {changedFields(before, version)
              .filter((field) => field !== 'text')
              .map((field) => (
                <Text key={field} variant="meta">
                  {QUESTION_LABELS[field]}: {describeField(version, field, named)} (was{' '}
                  {describeField(before, field, named)})
                </Text>
              ))}
          </View>
        );
      })}
    </Card>
  );
}
