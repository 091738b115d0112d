import { yupResolver } from '@hookform/resolvers/yup';
import { closureInput } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormMultiSelect, FormText } from '@/components/ui/Form';
import { Info } from '@/components/ui/icons';
import { namedOptions } from '@/components/ui/options';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useActiveAreas } from '@/hooks/useSession';
import { useAddClosureMutation } from '@/store/api/closures';
import { DaysFields } from './DaysFields';

export function NewClosureScreen(): ReactElement {
  const areas = useActiveAreas();
  const { today } = usePlantTime();
  const [addClosure] = useAddClosureMutation();
  const form = useForm({
    resolver: yupResolver(closureInput),
    defaultValues: { reason: '', from: today, to: today, areaIds: [] },
  });
  return (
    <EditorScreen
      title="New closure"
      fallback="/plant"
      form={form}
      savedMessage="Closure added"
      onSave={(closure) => addClosure(closure).unwrap()}
    >
      <FormProvider {...form}>
        <Card>
          <FormText
            control={form.control}
            name="reason"
            label="Reason"
            placeholder="Holiday, shutdown, retooling…"
          />
          <DaysFields />
          <FormMultiSelect
            control={form.control}
            name="areaIds"
            label="Only these areas"
            placeholder="Whole plant"
            hint="Choose none to close the whole plant."
            options={namedOptions(areas)}
          />
        </Card>
      </FormProvider>
      <Callout
        icon={Info}
        message="No L1 audit is due for a shift that starts on these days. L2 and L3 audits fall away only if their whole week or month is closed. Audits that have already opened stay."
      />
    </EditorScreen>
  );
}
