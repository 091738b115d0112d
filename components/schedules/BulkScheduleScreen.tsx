import { yupResolver } from '@hookform/resolvers/yup';
import {
  activeOnly,
  bulkScheduleInput,
  type BulkScheduleInput,
  byId,
  counted,
  fieldRefusal,
  isId,
  isStaffed,
  type Layer,
  LAYERS,
  layerTitle,
  type Schedule,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { FormProvider, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormMultiSelect, FormSwitch } from '@/components/ui/Form';
import { MultiSelectField } from '@/components/ui/MultiSelectField';
import { namedOptions, plainOptions } from '@/components/ui/options';
import { Text } from '@/components/ui/Text';
import { usePeople } from '@/hooks/usePeople';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useActiveAreas, usePlant } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useScheduleInBulkMutation } from '@/store/api/schedules';
import { LateStartWarning } from './LateStartWarning';
import { PlanFields } from './PlanFields';
import { areasScheduledLike, editablePlan, newPlan } from './plans';
import { WithSchedules } from './WithSchedules';

function describeOutcome(pairs: number, existing: number, replaceExisting: boolean): string {
  const added = `Adds ${counted(pairs - existing, 'schedule')}`;
  if (existing === 0) return added;
  if (existing === pairs && replaceExisting) return `Replaces ${counted(existing, 'schedule')}`;
  return `${added} and ${replaceExisting ? `replaces ${existing}` : `leaves ${existing} unchanged`}`;
}

function BulkEditor({ schedules }: { schedules: Schedule[] }): ReactElement {
  const { people } = usePeople();
  const toast = useToast();
  const [scheduleInBulk] = useScheduleInBulkMutation();
  const areas = useActiveAreas();
  const activeShifts = activeOnly(usePlant().shifts);
  const { like } = useRouteFilters({ like: isId }).filters;
  const pattern = schedules.find(({ id }) => id === like);
  const form = useForm({
    resolver: yupResolver(bulkScheduleInput),
    defaultValues: {
      areaIds: pattern ? areasScheduledLike(pattern, schedules, areas) : areas.map(({ id }) => id),
      layers: pattern
        ? [editablePlan(pattern, people, activeShifts)]
        : LAYERS.map((layer) => newPlan(layer, people)),
      replaceExisting: Boolean(pattern),
    },
  });
  const { control } = form;
  const { fields: plans, replace } = useFieldArray({ control, name: 'layers' });
  const [areaIds, drafts, replaceExisting] = useWatch({
    control,
    name: ['areaIds', 'layers', 'replaceExisting'],
  });
  const unstaffed = drafts.filter((plan) => !isStaffed({ shifts: activeShifts, people: byId(people) }, plan));
  const layers = plans.map(({ layer }) => layer);
  const existing = schedules.filter(
    ({ layer, areaId }) => layers.includes(layer) && areaIds.includes(areaId),
  ).length;
  const areasWithout = (layer: Layer): string[] =>
    areaIds.filter((id) => !schedules.some((saved) => saved.layer === layer && saved.areaId === id));

  const chooseLayers = (chosen: Layer[]): void => {
    const planOf = (layer: Layer) =>
      form.getValues('layers').find((plan) => plan.layer === layer) ?? newPlan(layer, people);
    replace([...chosen].sort().map(planOf));
  };
  const save = async (input: BulkScheduleInput): Promise<void> => {
    const { items } = await scheduleInBulk(input).unwrap();
    if (items.length === 0)
      throw fieldRefusal(
        'schedule_exists',
        'replaceExisting',
        'All of these exist. Switch this on to replace them.',
      );
    toast.success(`${counted(items.length, 'schedule')} saved`);
  };

  return (
    <EditorScreen
      title="Schedule several areas"
      fallback="/schedules"
      form={form}
      onSave={save}
      footer={
        <View aria-live="polite">
          <Text variant="strong" className="text-center">
            {describeOutcome(areaIds.length * layers.length, existing, replaceExisting)}
          </Text>
          {unstaffed.length > 0 && (
            <Text
              variant="label"
              tone="warning"
              className="text-center"
            >{`Still without an assignee: ${unstaffed.map(({ layer }) => layer).join(', ')}`}</Text>
          )}
        </View>
      }
    >
      <FormProvider {...form}>
        <Card>
          <FormMultiSelect control={control} name="areaIds" label="Areas" options={namedOptions(areas)} />
          <MultiSelectField
            label="Layers"
            options={plainOptions(LAYERS)}
            value={layers}
            onChange={chooseLayers}
          />
          {existing > 0 && (
            <FormSwitch
              control={control}
              name="replaceExisting"
              label="Replace existing schedules"
              hint={`These areas and layers already have ${existing}.`}
            />
          )}
        </Card>
        {plans.map(({ id, layer }, index) => (
          <Card key={id} title={layerTitle(layer)} aria-label={layerTitle(layer)}>
            <LateStartWarning layer={layer} areaIds={areasWithout(layer)} />
            <PlanFields {...{ layer, people, activeShifts }} path={`layers.${index}.`} />
          </Card>
        ))}
      </FormProvider>
    </EditorScreen>
  );
}

export function BulkScheduleScreen(): ReactElement {
  return (
    <WithSchedules title="Schedule several areas">
      {(schedules) => <BulkEditor schedules={schedules} />}
    </WithSchedules>
  );
}
