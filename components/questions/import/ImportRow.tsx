import { describeExpected, dotted, SEVERITY_LABELS } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Checkbox } from '@/components/ui/Checkbox';
import { ArrowLeftRight, CircleAlert } from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import type { Column } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useActiveAreas } from '@/hooks/useSession';
import { TickCard } from '../TickCard';
import { describeAreas, describeFields, describeLayers } from '../wording';
import type { Fate, ImportPlan, PlannedRow } from './useImportPlan';

interface RowProps {
  row: PlannedRow;
  plan: ImportPlan;
}

const fateBadges: Record<Fate, ReactElement> = {
  problem: <Badge label="Problem" tone="danger" icon={CircleAlert} />,
  new: <Badge label="New" tone="success" />,
  changed: <Badge label="Changed" tone="warning" />,
  unchanged: <Badge label="Unchanged" />,
};

const statusOf = ({ fate, importable, included }: PlannedRow): ReactElement =>
  importable && !included ? <Badge label="Left out" /> : fateBadges[fate];

export function RowTick({ row, plan }: RowProps): ReactElement {
  return (
    <Checkbox
      hideLabel
      label={`Import row ${row.line}`}
      value={row.included}
      disabled={!row.importable}
      onChange={() => plan.toggleSkip(row.line)}
    />
  );
}

function Reading({ row: { line, question, problems, changes, fate } }: Pick<RowProps, 'row'>): ReactElement {
  const areas = useActiveAreas();
  const facts = [
    question.category,
    SEVERITY_LABELS[question.severity],
    describeLayers(question.layers),
    describeAreas(areas, question.areaIds),
  ];
  return (
    <View className="gap-1">
      <Text variant="strong" numberOfLines={6}>
        {question.text || 'No text'}
      </Text>
      <Text variant="meta">{dotted(`Row ${line}`, ...(fate === 'problem' ? [] : facts))}</Text>
      {fate === 'changed' && changes && (
        <Text variant="label" tone="warning">
          Changes: {describeFields(changes)}
        </Text>
      )}
      {fate === 'problem' && (
        <Text variant="label" tone="danger">
          {problems.join('\n')}
        </Text>
      )}
    </View>
  );
}

function Expected({ row: { line, question, fate }, plan }: RowProps): ReactElement | null {
  if (fate === 'problem') return null;
  const label = `Expects ${describeExpected(question)}`;
  if (!question.expected) return <Text className="shrink">{label}</Text>;
  return (
    <View className="flex-row">
      <Pill
        label={label}
        aria-label={`${label}: flip row ${line}`}
        iconAfter={ArrowLeftRight}
        onPress={() => plan.toggleFlip(line)}
      />
    </View>
  );
}

export function ImportRowCard(props: RowProps): ReactElement {
  return (
    <TickCard tick={<RowTick {...props} />}>
      <Reading row={props.row} />
      <View className="flex-row items-center justify-between gap-2">
        {statusOf(props.row)}
        <Expected {...props} />
      </View>
    </TickCard>
  );
}

export function importColumns(plan: ImportPlan): Column<PlannedRow>[] {
  return [
    { title: 'Question', render: (row) => <Reading row={row} /> },
    { title: 'Answer', width: 160, render: (row) => <Expected row={row} plan={plan} /> },
    { title: 'Status', width: 96, render: statusOf },
  ];
}
