import { yupResolver } from '@hookform/resolvers/yup';
import { plantChange } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormText } from '@/components/ui/Form';
import { usePlant } from '@/hooks/useSession';
import { useUpdatePlantMutation } from '@/store/api/plant';
import { TimeZoneField } from './TimeZoneField';

export function PlantEditorScreen(): ReactElement {
  const { name, timeZone } = usePlant();
  const [updatePlant] = useUpdatePlantMutation();
  const form = useForm({ resolver: yupResolver(plantChange), defaultValues: { name, timeZone } });
  return (
    <EditorScreen
      title="Edit plant"
      fallback="/plant"
      form={form}
      savedMessage="Plant saved"
      onSave={(change) => updatePlant(change).unwrap()}
    >
      <FormProvider {...form}>
        <Card>
          <FormText control={form.control} name="name" label="Plant name" />
          <TimeZoneField hint="A new time zone moves the audits that have not opened yet." />
        </Card>
      </FormProvider>
    </EditorScreen>
  );
}
