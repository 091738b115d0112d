import { LIMITS, unique, type PlantInput } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Plus, Trash } from '@/components/ui/icons';
import { plainOptions } from '@/components/ui/options';
import { Segmented } from '@/components/ui/Segmented';
import { ShiftFields } from '../ShiftFields';
import { describeWeekdays } from '../wording';
import { patternOf, SHIFT_PATTERNS, workedOn, WORKING_WEEKS } from './shiftPresets';

export function ShiftsStep(): ReactElement {
  const { control, clearErrors } = useFormContext<PlantInput>();
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'shifts' });
  const shifts = useWatch({ control, name: 'shifts' });
  const weeks = unique(shifts.map(({ weekdays }) => describeWeekdays(weekdays)));
  const usualDays = shifts[0]?.weekdays;

  const choosePattern = (chosen: string): void => {
    clearErrors('shifts');
    replace(workedOn(SHIFT_PATTERNS.find(({ label }) => label === chosen)?.shifts ?? shifts, usualDays));
  };
  const chooseWeek = (chosen: string): void =>
    replace(
      workedOn(
        shifts,
        WORKING_WEEKS.find((week) => describeWeekdays(week) === chosen),
      ),
    );

  return (
    <>
      <Card>
        <Segmented
          label="Shift pattern"
          options={plainOptions(SHIFT_PATTERNS.map(({ label }) => label))}
          value={patternOf(shifts)}
          onChange={choosePattern}
        />
        <Segmented
          label="Working days"
          hint="No audit is due on a day when nobody works."
          options={plainOptions(WORKING_WEEKS.map(describeWeekdays))}
          value={weeks.length === 1 ? weeks[0] : null}
          onChange={chooseWeek}
        />
      </Card>
      {fields.map(({ id }, index) => (
        <Card
          key={id}
          title={`Shift ${index + 1}`}
          aria-label={`Shift ${index + 1}`}
          trailing={
            fields.length > 1 && (
              <IconButton
                icon={Trash}
                label={`Remove shift ${index + 1}`}
                className="-m-3"
                onPress={() => remove(index)}
              />
            )
          }
        >
          <ShiftFields path={`shifts.${index}.`} />
        </Card>
      ))}
      {fields.length < LIMITS.shifts && (
        <Button
          variant="secondary"
          icon={Plus}
          label="Add a shift"
          onPress={() => append(workedOn([{ name: '', start: '08:00', end: '16:00' }], usualDays))}
        />
      )}
    </>
  );
}
