import { yupResolver } from '@hookform/resolvers/yup';
import { plantInput, TRIAL_DAYS } from '@tierwalk/domain';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormText } from '@/components/ui/Form';
import { ArrowLeft, ArrowRight, Check } from '@/components/ui/icons';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useSubmit } from '@/components/ui/useSubmit';
import { useSignOut } from '@/hooks/useSignOut';
import { useSystemBack } from '@/hooks/useSystemBack';
import { useCreatePlantMutation } from '@/store/api/plant';
import { AreaListField } from '../AreaListField';
import { deviceTimeZone, TimeZoneField } from '../TimeZoneField';
import { SetupFrame } from './SetupFrame';
import { THREE_SHIFTS, workedOn } from './shiftPresets';
import { ShiftsStep } from './ShiftsStep';

const STEPS = [
  { name: 'Plant', fields: ['name', 'timeZone'], lead: 'Three short steps. You can change all of it later.' },
  { name: 'Shifts', fields: ['shifts'], lead: 'L1 audits are due once in every shift.' },
  { name: 'Areas', fields: ['areas'], lead: 'List the lines, cells or departments to audit.' },
] as const;

export function PlantSetupScreen(): ReactElement {
  const [place, setPlace] = useState(0);
  const step = STEPS[place] ?? STEPS[0];
  const isLast = place === STEPS.length - 1;
  const back = place > 0 ? () => setPlace(place - 1) : undefined;
  useSystemBack(back);
  const signOut = useSignOut();
  const [createPlant] = useCreatePlantMutation();
  const fieldsSoFar = STEPS.slice(0, place + 1).flatMap(({ fields }) => fields);
  const form = useForm({
    resolver: yupResolver(plantInput.pick(fieldsSoFar)),
    defaultValues: { name: '', timeZone: deviceTimeZone(), shifts: workedOn(THREE_SHIFTS), areas: [] },
  });
  const { submit, busy, error } = useSubmit(form, async (plant) =>
    isLast ? createPlant(plant).unwrap() : setPlace(place + 1),
  );

  return (
    <SetupFrame
      error={error}
      buttons={
        <>
          {back ? (
            <Button variant="secondary" icon={ArrowLeft} label="Back" onPress={back} />
          ) : (
            <Button variant="secondary" label="Sign out" onPress={signOut} />
          )}
          <Button
            {...(isLast
              ? { label: 'Create plant', icon: Check, busy }
              : { label: 'Next', iconAfter: ArrowRight })}
            className="flex-1 md:ml-auto md:max-w-56"
            onPress={submit}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <Screen narrow key={step.name}>
          <PageHeader title="Plant setup" subtitle={step.lead} />
          <Stepper steps={STEPS.map(({ name }) => name)} current={place} />
          {step.name === 'Plant' && (
            <Card>
              <FormText control={form.control} name="name" label="Plant name" autoCapitalize="words" />
              <TimeZoneField hint="Shifts, due dates and reports follow the plant’s own clock." />
            </Card>
          )}
          {step.name === 'Shifts' && <ShiftsStep />}
          {step.name === 'Areas' && (
            <Card>
              <AreaListField />
            </Card>
          )}
          {isLast && (
            <Text className="text-center">This starts your {TRIAL_DAYS}-day trial. No card is needed.</Text>
          )}
        </Screen>
      </FormProvider>
    </SetupFrame>
  );
}
