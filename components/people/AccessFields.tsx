import { type AccessInput, ROLE_LABELS } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';
import { layerOptions } from '@/components/questions/useChoices';
import { FormMultiSelect, FormSegmented } from '@/components/ui/Form';
import { optionsOf } from '@/components/ui/options';

export function AccessFields<Values extends AccessInput, Valid>({
  control,
}: {
  control: Control<Values, unknown, Valid>;
}): ReactElement {
  return (
    <>
      <FormSegmented
        control={control}
        name={'role' as Path<Values>}
        label="Role"
        options={optionsOf(ROLE_LABELS).reverse()}
        hint="Admins also manage questions, schedules, people and the subscription."
      />
      <FormMultiSelect
        control={control}
        name={'layers' as Path<Values>}
        label="Layers"
        options={layerOptions}
        hint="The audits they can be given. With none, they can still own findings and get alerts."
      />
    </>
  );
}
