import { LIMITS, type Layer, type LayerPlan, type Shift, type User } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { FormCount } from '@/components/ui/Form';
import { MultiSelectField } from '@/components/ui/MultiSelectField';
import { namedOptions, optionsOf } from '@/components/ui/options';
import { Segmented } from '@/components/ui/Segmented';
import { useBoundField } from '@/components/ui/useBoundField';
import { auditorOptions } from './plans';

interface PlanFieldsProps {
  layer: Layer;
  people: readonly User[];
  activeShifts: readonly Shift[];
  /** Precedes the fields' names in the surrounding form. */
  path?: string;
}

interface AssigneesFieldProps extends Pick<PlanFieldsProps, 'layer' | 'people'> {
  name: string;
  label: string;
  hint?: string;
  mostChips?: number;
}

const TAKE_TURNS = 'Choose several, and they take turns.';
const WAYS_TO_ASSIGN = optionsOf({ together: 'Same people', byShift: 'By shift' });

function AssigneesField({ layer, people, name, label, hint, mostChips }: AssigneesFieldProps): ReactElement {
  const { control } = useFormContext();
  const { value = [], onChange, error } = useBoundField({ control, name });
  const options = auditorOptions(people, layer);
  const names = (value as string[]).map((id) => options.find((option) => option.value === id)?.label);
  return (
    <MultiSelectField
      {...{ label, options, value, onChange, error, mostChips }}
      hint={names.length > 1 ? `Turns go round: ${names.join(' → ')}` : hint}
      placeholder="Nobody"
      emptyText={`Nobody holds ${layer} yet. Give someone that layer in People & teams.`}
    />
  );
}

function ShiftStaffing({ activeShifts, path = '', layer, people }: PlanFieldsProps): ReactElement {
  const { control } = useFormContext();
  const covered = useBoundField({ control, name: `${path}shiftIds` });
  const { fields, replace } = useFieldArray({ control, name: `${path}shiftAssignees` });
  const allIds = activeShifts.map(({ id }) => id);
  const coveredIds = (covered.value as LayerPlan['shiftIds']) ?? allIds;
  const byShift = fields.length > 0;
  // Everyone's name, repeated for each shift, would fill several screens of a phone.
  const auditors = { layer, people, mostChips: byShift ? 3 : undefined };
  return (
    <>
      <MultiSelectField
        label="Shifts covered"
        options={namedOptions(activeShifts)}
        value={coveredIds}
        error={covered.error}
        onChange={(ids) => covered.onChange(ids.length === allIds.length ? null : ids)}
      />
      <Segmented
        label="Who audits"
        options={WAYS_TO_ASSIGN}
        value={byShift ? 'byShift' : 'together'}
        onChange={(way) => {
          if (way === 'together') replace([]);
          else if (!byShift) replace(allIds.map((shiftId) => ({ shiftId, assigneeIds: [] })));
        }}
      />
      {fields.map((list, index) => {
        const shift = activeShifts.find(({ id }) => 'shiftId' in list && id === list.shiftId);
        return shift && coveredIds.includes(shift.id) ? (
          <AssigneesField
            key={list.id}
            {...auditors}
            name={`${path}shiftAssignees.${index}.assigneeIds`}
            label={`Assignees for ${shift.name}`}
          />
        ) : null;
      })}
      <AssigneesField
        {...auditors}
        name={`${path}assigneeIds`}
        label={byShift ? 'For a shift with nobody of its own' : 'Assignees'}
        hint={byShift ? 'Optional.' : TAKE_TURNS}
      />
    </>
  );
}

/** Who audits on one layer, and how many questions they ask. */
export function PlanFields(props: PlanFieldsProps): ReactElement {
  const { control } = useFormContext();
  const { layer, people, path = '' } = props;
  return (
    <>
      {layer === 'L1' ? (
        <ShiftStaffing {...props} />
      ) : (
        <AssigneesField
          {...{ layer, people }}
          name={`${path}assigneeIds`}
          label="Assignees"
          hint={TAKE_TURNS}
        />
      )}
      <FormCount
        control={control}
        name={`${path}questionCount`}
        label="Questions per audit"
        min={1}
        max={LIMITS.questionsPerAudit}
      />
    </>
  );
}
