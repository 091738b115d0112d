import { yupResolver } from '@hookform/resolvers/yup';
import {
  activeOnly,
  type Area,
  isId,
  type Layer,
  LAYERS,
  layerTitle,
  type Schedule,
  scheduleInput,
} from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { MissingScreen } from '@/components/plant/MissingScreen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormSwitch } from '@/components/ui/Form';
import { Info } from '@/components/ui/icons';
import { usePeople } from '@/hooks/usePeople';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { usePlant } from '@/hooks/useSession';
import { useSaveScheduleMutation } from '@/store/api/schedules';
import { LateStartWarning } from './LateStartWarning';
import { PlanFields } from './PlanFields';
import { areasScheduledLike, editablePlan, newPlan } from './plans';
import { SchedulePreview } from './SchedulePreview';
import { WithSchedules } from './WithSchedules';

interface ScheduleEditorProps {
  area: Area;
  layer: Layer;
  schedules: Schedule[];
}

function ChangeAllAlike({
  saved,
  schedules,
}: {
  saved: Schedule;
  schedules: Schedule[];
}): ReactElement | null {
  const { length } = areasScheduledLike(saved, schedules, usePlant().areas);
  if (length < 2 || !saved.active) return null;
  return (
    <Callout
      icon={Info}
      message={`${length} areas have this same ${saved.layer} schedule. Saving here changes only this one.`}
    >
      <Button
        variant="secondary"
        label={`Change all ${length}`}
        className="self-start"
        onPress={() => router.replace({ pathname: '/schedules/several', params: { like: saved.id } })}
      />
    </Callout>
  );
}

function ScheduleEditor({ area, layer, schedules }: ScheduleEditorProps): ReactElement {
  const saved = schedules.find((schedule) => schedule.layer === layer && schedule.areaId === area.id);
  const activeShifts = activeOnly(usePlant().shifts);
  const { people } = usePeople();
  const [saveSchedule] = useSaveScheduleMutation();
  const form = useForm({
    resolver: yupResolver(scheduleInput),
    defaultValues: {
      ...(saved ? editablePlan(saved, people, activeShifts) : newPlan(layer, people)),
      areaId: area.id,
    },
  });
  return (
    <EditorScreen
      title={saved ? 'Edit schedule' : 'New schedule'}
      subtitle={area.name}
      fallback="/schedules"
      form={form}
      savedMessage="Schedule saved"
      onSave={(schedule) => saveSchedule({ ...schedule, id: saved?.id }).unwrap()}
    >
      {saved && <ChangeAllAlike {...{ saved, schedules }} />}
      <FormProvider {...form}>
        <Card title={layerTitle(layer)}>
          <PlanFields {...{ layer, people, activeShifts }} />
          {saved && (
            <FormSwitch
              control={form.control}
              name="active"
              label="Active"
              hint="An inactive schedule makes no new audits. One that is open now stays due."
            />
          )}
        </Card>
        {!saved?.active && <LateStartWarning layer={layer} areaIds={[area.id]} />}
        <SchedulePreview />
      </FormProvider>
    </EditorScreen>
  );
}

export function ScheduleEditorScreen(): ReactElement {
  const { layer, area: areaId } = useRouteFilters({ layer: LAYERS, area: isId }).filters;
  const area = usePlant().areas.find(({ id }) => id === areaId);
  if (!area || !layer) return <MissingScreen title="Schedule" fallback="/schedules" />;
  return (
    <WithSchedules title="Schedule">
      {(schedules) => <ScheduleEditor {...{ area, layer, schedules }} />}
    </WithSchedules>
  );
}
