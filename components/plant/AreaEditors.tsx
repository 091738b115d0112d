import { yupResolver } from '@hookform/resolvers/yup';
import {
  areaChange,
  counted,
  newAreasInput,
  type Area,
  type AreaChange,
  type NewAreasInput,
} from '@tierwalk/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useFormContext } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormSelect, FormSwitch, FormText } from '@/components/ui/Form';
import { personOptions } from '@/components/ui/options';
import { usePeople } from '@/hooks/usePeople';
import { usePlant, useUser } from '@/hooks/useSession';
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

export function NewAreasScreen(): ReactElement {
  const [addAreas] = useAddAreasMutation();
  const toast = useToast();
  const form = useForm({
    resolver: yupResolver(newAreasInput),
    defaultValues: { areas: [], ownerUserId: useUser().id },
  });
  const save = async (input: NewAreasInput): Promise<void> => {
    const { items } = await addAreas(input).unwrap();
    toast.show({
      tone: 'success',
      title: `${counted(items.length, 'area')} added`,
      message: 'Audits begin once an area has questions and a schedule.',
    });
  };
  return (
    <EditorScreen title="New areas" fallback="/plant" form={form} onSave={save}>
      <FormProvider {...form}>
        <Card>
          <AreaListField />
          <OwnerField />
        </Card>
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
