import { yupResolver } from '@hookform/resolvers/yup';
import {
  areaChange,
  counted,
  newAreasInput,
  type Area,
  type AreaChange,
  type NewAreasInput,
} from '@tierwalk/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useFormContext, useWatch } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormSelect, FormSwitch, FormText } from '@/components/ui/Form';
import { namedOptions, personOptions } from '@/components/ui/options';
import { usePeople } from '@/hooks/usePeople';
import { useActiveAreas, usePlant, useUser } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useAddAreasMutation, useUpdateAreaMutation } from '@/store/api/plant';
import { AreaListField } from './AreaListField';
import { MissingScreen } from './MissingScreen';

function OwnerField(): ReactElement {
  const { control } = useFormContext<AreaChange>();
  return (
    <FormSelect
      control={control}
      name="ownerUserId"
      label="Owner"
      hint="Gets the findings, unless the auditor chooses someone else."
      options={personOptions(usePeople().active)}
    />
  );
}

function StartingPointCard(): ReactElement {
  const { control } = useFormContext<NewAreasInput>();
  const likeAreaId = useWatch({ control, name: 'likeAreaId' });
  return (
    <Card title="Questions and schedules">
      <FormSelect
        control={control}
        name="likeAreaId"
        label="Set up like"
        hint={
          likeAreaId
            ? 'They get its questions, schedules and auditors. Audits begin at once.'
            : 'Choose a similar area to copy its questions and schedules.'
        }
        options={[{ value: '', label: 'No other area' }, ...namedOptions(useActiveAreas())]}
      />
      {!likeAreaId && (
        <FormSwitch
          control={control}
          name="askPlantWide"
          label="Ask the plant-wide questions"
          hint="Those that every area has now. Add others in the question bank."
        />
      )}
    </Card>
  );
}

export function NewAreasScreen(): ReactElement {
  const [addAreas] = useAddAreasMutation();
  const toast = useToast();
  const form = useForm({
    resolver: yupResolver(newAreasInput),
    defaultValues: { areas: [], ownerUserId: useUser().id, likeAreaId: null, askPlantWide: true },
  });
  const save = async (input: NewAreasInput): Promise<void> => {
    const { items } = await addAreas(input).unwrap();
    toast.show({
      tone: 'success',
      title: `${counted(items.length, 'area')} added`,
      message: input.likeAreaId
        ? 'Questions and schedules were copied.'
        : 'Audits begin once an area has a schedule.',
      action: { label: 'Schedules', onPress: () => router.dismissTo('/schedules') },
    });
  };
  return (
    <EditorScreen title="New areas" fallback="/plant" form={form} onSave={save}>
      <FormProvider {...form}>
        <Card>
          <AreaListField />
          <OwnerField />
        </Card>
        <StartingPointCard />
      </FormProvider>
    </EditorScreen>
  );
}

function AreaEditor({ area: { id, plantId, ...saved } }: { area: Area }): ReactElement {
  const [updateArea] = useUpdateAreaMutation();
  const form = useForm({ resolver: yupResolver(areaChange), defaultValues: saved });
  return (
    <EditorScreen
      title="Edit area"
      fallback="/plant"
      form={form}
      savedMessage="Area saved"
      onSave={(change) => updateArea({ ...change, id }).unwrap()}
    >
      <FormProvider {...form}>
        <Card>
          <FormText control={form.control} name="name" label="Area name" />
          <OwnerField />
          <FormSwitch
            control={form.control}
            name="active"
            label="Active"
            hint="An inactive area gets no new audits. Its records and findings stay."
          />
        </Card>
      </FormProvider>
    </EditorScreen>
  );
}

export function EditAreaScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string }>();
  const area = usePlant().areas.find(({ id }) => id === params.id);
  return area ? <AreaEditor area={area} /> : <MissingScreen title="Edit area" fallback="/plant" />;
}
