import {
  type Area,
  describeExpected,
  dotted,
  isAlwaysAsked,
  type PlantDate,
  type Question,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Ban, Pin } from '@/components/ui/icons';
import { SeverityBadge } from '@/components/ui/StatusBadges';
import type { Column } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { describeAreas, describeLayers } from '../wording';

interface RowProps {
  question: Question;
  areas: Area[];
  today: PlantDate;
}

const origin = ({ category, version }: Question): string =>
  dotted(category, version > 1 && `Version ${version}`);

function StateBadge({ question, today }: RowProps): ReactElement | null {
  if (!question.active) return <Badge label="Inactive" icon={Ban} />;
  return isAlwaysAsked(question, today) ? <Badge label="Always ask" tone="info" icon={Pin} /> : null;
}

/** A question on its card. */
export function QuestionSummary(props: RowProps): ReactElement {
  const { question, areas } = props;
  return (
    <>
      <Text variant="cardTitle" tone={question.active ? 'heading' : 'secondary'}>
        {question.text}
      </Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <StateBadge {...props} />
        <SeverityBadge severity={question.severity} />
        <Text variant="meta" className="shrink">
          {origin(question)}
        </Text>
      </View>
      <Text variant="meta">
        {describeLayers(question.layers)} · {describeAreas(areas, question.areaIds)} · expects{' '}
        {describeExpected(question)}
      </Text>
    </>
  );
}

function QuestionCell(props: RowProps): ReactElement {
  const { question } = props;
  return (
    <View className="items-start gap-1">
      <Text variant="strong" tone={question.active ? 'heading' : 'secondary'} className="max-w-full">
        {question.text}
      </Text>
      {origin(question) ? <Text variant="meta">{origin(question)}</Text> : null}
      <StateBadge {...props} />
    </View>
  );
}

export function questionColumns(plant: Omit<RowProps, 'question'>): Column<Question>[] {
  return [
    { title: 'Question', flex: 4, render: (question) => <QuestionCell question={question} {...plant} /> },
    { title: 'Expects', width: 88, render: describeExpected },
    { title: 'Severity', width: 76, render: ({ severity }) => <SeverityBadge severity={severity} /> },
    { title: 'Layers', width: 64, render: ({ layers }) => describeLayers(layers) },
    { title: 'Areas', flex: 1.1, render: ({ areaIds }) => describeAreas(plant.areas, areaIds) },
  ];
}
