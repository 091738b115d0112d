import { CAUSE_LABELS, counted, dotted, LIMITS, type MoveForm, USUAL_RECHECKS } from '@tierwalk/domain';
import { type ReactElement, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { PhotoField } from '@/components/photos/PhotoField';
import { Button } from '@/components/ui/Button';
import { FormCount, FormSelect } from '@/components/ui/Form';
import { ChevronUp } from '@/components/ui/icons';
import { optionsOf } from '@/components/ui/options';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchField } from '@/components/ui/SwitchField';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/config/theme';

const causes = [{ value: '', label: 'Not recorded' }, ...optionsOf(CAUSE_LABELS)];

interface ClosingOptionsProps {
  control: Control<MoveForm>;
  areaName: string;
}

/** One row beside Close that says what closing will record, and the sheet that sets it. */
export function ClosingOptions({ control, areaName }: ClosingOptionsProps): ReactElement {
  const [open, setOpen] = useState(false);
  const cause = useWatch({ control, name: 'cause' });
  const photo = useController({ control, name: 'afterPhotoId' }).field;
  const rechecks = useController({ control, name: 'recheckCount' }).field;
  const asksAgain = rechecks.value !== 0;
  const chosen = dotted(
    cause ? CAUSE_LABELS[cause] : '',
    photo.value ? 'photo' : '',
    rechecks.value ? counted(rechecks.value, 'recheck') : '',
  );
  const close = (): void => setOpen(false);
  return (
    <>
      <Touchable
        onPress={() => setOpen(true)}
        className="-mb-1 -mt-2.5 min-h-12 flex-row items-center gap-2 border-b border-divider"
      >
        <Text variant="label" className="flex-1">
          On closing:{' '}
          <Text weight="semibold" tone="brand">
            {chosen || 'add cause, photo or recheck'}
          </Text>
        </Text>
        <ChevronUp size={18} color={colors.brand} />
      </Touchable>
      <Sheet
        open={open}
        title="When you close it"
        onClose={close}
        footer={<Button label="Done" className="flex-1" onPress={close} />}
      >
        <FormSelect control={control} name="cause" label="Cause" options={causes} />
        <PhotoField label="After photo" value={photo.value} onChange={photo.onChange} />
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
      </Sheet>
    </>
  );
}
