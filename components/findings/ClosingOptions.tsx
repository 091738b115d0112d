import { CAUSE_LABELS, LIMITS, type MoveForm, USUAL_RECHECKS } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { PhotoField } from '@/components/photos/PhotoField';
import { Card } from '@/components/ui/Card';
import { FormCount, FormSelect } from '@/components/ui/Form';
import { optionsOf } from '@/components/ui/options';
import { SwitchField } from '@/components/ui/SwitchField';
import { Text } from '@/components/ui/Text';

const causes = [{ value: '', label: 'Not recorded' }, ...optionsOf(CAUSE_LABELS)];

export function ClosingOptions({
  control,
  areaName,
}: {
  control: Control<MoveForm>;
  areaName: string;
}): ReactElement {
  const photo = useController({ control, name: 'afterPhotoId' }).field;
  const rechecks = useController({ control, name: 'recheckCount' }).field;
  const asksAgain = rechecks.value !== 0;
  return (
    <Card title="When you close it" trailing={<Text variant="meta">Optional</Text>}>
      <SwitchField
        label="Check that the fix holds"
        hint={`Ask this question again in the next audits of ${areaName}.`}
        value={asksAgain}
        onChange={(on) => rechecks.onChange(on ? USUAL_RECHECKS : 0)}
      />
      {asksAgain && (
        <FormCount
          control={control}
          name="recheckCount"
          label="Number of audits"
          min={1}
          max={LIMITS.rechecks}
        />
      )}
      <FormSelect control={control} name="cause" label="Cause" options={causes} />
      <PhotoField label="After photo" value={photo.value} onChange={photo.onChange} />
    </Card>
  );
}
