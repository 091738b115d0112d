import { yupResolver } from '@hookform/resolvers/yup';
import { activeOnly, shiftChange, shiftInput, WEEKDAYS, type Shift } from '@tierwalk/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormSwitch } from '@/components/ui/Form';
import { Info } from '@/components/ui/icons';
import { usePlant } from '@/hooks/useSession';
import { useAddShiftMutation, useUpdateShiftMutation } from '@/store/api/plant';
import { MissingScreen } from './MissingScreen';
import { ShiftFields } from './ShiftFields';

export function NewShiftScreen(): ReactElement {
  const [addShift] = useAddShiftMutation();
  const weekdays = activeOnly(usePlant().shifts)[0]?.weekdays ?? WEEKDAYS;
  const form = useForm({
    resolver: yupResolver(shiftInput),
    defaultValues: { name: '', start: '08:00', end: '16:00', weekdays },
  });
  return (
    <EditorScreen
      title="New shift"
      fallback="/plant"
      form={form}
      savedMessage="Shift added"
      onSave={(shift) => addShift(shift).unwrap()}
    >
      <FormProvider {...form}>
        <Card>
          <ShiftFields />
        </Card>
      </FormProvider>
      <Callout icon={Info} message="Each L1 schedule that covers every shift will cover this one too." />
    </EditorScreen>
  );
}

function ShiftEditor({ shift: { id, plantId, ...saved } }: { shift: Shift }): ReactElement {
  const [updateShift] = useUpdateShiftMutation();
  const form = useForm({ resolver: yupResolver(shiftChange), defaultValues: saved });
  return (
    <EditorScreen
      title="Edit shift"
      fallback="/plant"
      form={form}
      savedMessage="Shift saved"
      onSave={(change) => updateShift({ ...change, id }).unwrap()}
    >
      <FormProvider {...form}>
        <Card>
          <ShiftFields />
          <FormSwitch
            control={form.control}
            name="active"
            label="Active"
            hint="An inactive shift gets no new audits. Its records stay."
          />
        </Card>
      </FormProvider>
      <Callout icon={Info} message="Changes apply to the audits that have not opened yet." />
    </EditorScreen>
  );
}

export function EditShiftScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string }>();
  const shift = usePlant().shifts.find(({ id }) => id === params.id);
  return shift ? <ShiftEditor shift={shift} /> : <MissingScreen title="Edit shift" fallback="/plant" />;
}
