import { counted, describeExpected, type StarterOffer } from '@tierwalk/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { DataList } from '@/components/ui/DataList';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { failureOf } from '@/components/ui/failure';
import { FormError } from '@/components/ui/FormError';
import { Check, Plus } from '@/components/ui/icons';
import { MultiSelectField } from '@/components/ui/MultiSelectField';
import { namedOptions, toggled } from '@/components/ui/options';
import { SeverityBadge } from '@/components/ui/StatusBadges';
import { Text } from '@/components/ui/Text';
import { useActiveAreas } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useAddStarterSetMutation, useStarterSetQuery } from '@/store/api/questions';
import { TickCard } from './TickCard';
import { describeTally } from './wording';

function StarterCard({
  question,
  ticked,
  onTick,
}: {
  question: StarterOffer;
  ticked: boolean;
  onTick: () => void;
}): ReactElement {
  return (
    <TickCard
      tick={
        <Checkbox
          hideLabel
          label={question.text}
          value={ticked}
          disabled={question.inBank}
          onChange={onTick}
        />
      }
    >
      <Text variant="cardTitle">{question.text}</Text>
      <View className="flex-row flex-wrap items-center gap-2">
        {question.inBank && <Badge label="In your bank" tone="success" icon={Check} />}
        <SeverityBadge severity={question.severity} />
        <Text variant="meta">
          {question.category} · {question.layers.join(' ')} · expects {describeExpected(question)}
        </Text>
      </View>
      <Text>
        <Text variant="strong">Look for: </Text>
        {question.guidance}
      </Text>
      <Text>
        <Text variant="strong">If it fails: </Text>
        {question.reactionPlan}
      </Text>
    </TickCard>
  );
}

export function StarterSetScreen(): ReactElement {
  const areas = useActiveAreas();
  const toast = useToast();
  const query = useStarterSetQuery();
  const [addSet, adding] = useAddStarterSetMutation();
  const [areaIds, setAreaIds] = useState(areas.map(({ id }) => id));
  const [unticked, setUnticked] = useState<string[]>([]);
  const offered = query.data?.filter(({ inBank }) => !inBank).map(({ text }) => text) ?? [];
  const texts = offered.filter((text) => !unticked.includes(text));

  const add = async (): Promise<void> => {
    const { data } = await addSet({ texts, areaIds });
    if (!data) return;
    toast.success(describeTally(data));
    router.dismissTo('/questions');
  };

  return (
    <DetailScreen
      narrow
      scroll={false}
      title="Starter set"
      fallback="/questions"
      banner={adding.error && <FormError message={failureOf(adding.error).message} />}
      footer={
        query.data && (
          <Button
            icon={offered.length > 0 ? Plus : Check}
            label={offered.length > 0 ? `Add ${counted(texts.length, 'question')}` : 'All are in your bank'}
            disabled={texts.length === 0 || areaIds.length === 0}
            busy={adding.isLoading}
            onPress={add}
          />
        )
      }
    >
      <DataList
        narrow
        query={query}
        items={query.data}
        keyOf={({ text }) => text}
        header={
          offered.length > 0 && (
            <Card title="Questions that suit any line">
              <Text>
                They cover people, machine, material, method, measurement and safety. Untick those that don’t
                fit. You can edit the rest later.
              </Text>
              <MultiSelectField
                label="Ask them in"
                options={namedOptions(areas)}
                value={areaIds}
                onChange={setAreaIds}
                error={areaIds.length === 0 ? 'Choose at least one area' : undefined}
              />
              <Checkbox
                label={`Select all ${offered.length}`}
                className="-my-2"
                value={texts.length === offered.length}
                onChange={(all) => setUnticked(all ? [] : offered)}
              />
            </Card>
          )
        }
        renderCard={(question) => (
          <StarterCard
            question={question}
            ticked={texts.includes(question.text)}
            onTick={() => setUnticked(toggled(unticked, question.text))}
          />
        )}
      />
    </DetailScreen>
  );
}
