import { yupResolver } from '@hookform/resolvers/yup';
import {
  activeOnly,
  isId,
  LAYERS,
  scheduleInput,
  type Area,
  type Layer,
  type Schedule,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { MissingScreen } from '@/components/plant/MissingScreen';
import { Card } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormSwitch } from '@/components/ui/Form';
import { usePeople } from '@/hooks/usePeople';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { usePlant } from '@/hooks/useSession';
import { useSaveScheduleMutation } from '@/store/api/schedules';
import { LateStartWarning } from './LateStartWarning';
import { PlanFields } from './PlanFields';
import { editablePlan, newPlan } from './plans';
import { SchedulePreview } from './SchedulePreview';
import { WithSchedules } from './WithSchedules';
import { layerTitle } from './wording';

interface ScheduleEditorProps {
  area: Area;
  layer: Layer;
  saved: Schedule | undefined;
}

function ScheduleEditor({ area, layer, saved }: ScheduleEditorProps): ReactElement {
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
      <FormProvider {...form}>
        <Card title={layerTitle(layer)}>
          <PlanFields {...{ layer, people, activeShifts }} />
          {saved && (
            <FormSwitch
              control={form.control}
              name="active"
              label="Active"
              hint="Switching it off leaves an audit that is open now."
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
      {(schedules) => (
        <ScheduleEditor
          {...{ area, layer }}
          saved={schedules.find((saved) => saved.layer === layer && saved.areaId === areaId)}
        />
      )}
    </WithSchedules>
  );
}
