import { type Finding, type ReassignInput, reassignRefusal } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { formatDay } from '@/components/ui/dates';
import { Facts } from '@/components/ui/Facts';
import { FormDate, FormSelect } from '@/components/ui/Form';
import { FormError } from '@/components/ui/FormError';
import { personOptions } from '@/components/ui/options';
import { useSubmit } from '@/components/ui/useSubmit';
import { usePeople } from '@/hooks/usePeople';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useExpired, useUser } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useReassignFindingMutation } from '@/store/api/findings';

interface AssignmentProps {
  finding: Finding;
  form: UseFormReturn<ReassignInput>;
}

/** A finding's owner and due date. A change waits for Save, because an owner who hands it on cannot take it back. */
export function Assignment({ finding, form }: AssignmentProps): ReactElement {
  const { id, ownerId, ownerName, dueDate } = finding;
  const user = useUser();
  const expired = useExpired();
  const toast = useToast();
  const { active } = usePeople();
  const { today } = usePlantTime();
  const [reassign] = useReassignFindingMutation();
  const { submit, busy, error } = useSubmit(form, async (values) => {
    // Only what was changed here, so that it undoes nobody else's change to the other field.
    await reassign({
      id,
      ownerId: values.ownerId === ownerId ? undefined : values.ownerId,
      dueDate: values.dueDate === dueDate ? undefined : values.dueDate,
    }).unwrap();
    toast.success('Finding saved');
  });

  if (expired || reassignRefusal(user, finding))
    return <Facts facts={{ Owner: ownerName, 'Due date': formatDay(dueDate, today) }} />;
  const owners = personOptions([
    { id: ownerId, displayName: ownerName },
    ...active.filter((person) => person.id !== ownerId),
  ]);
  return (
    <>
      <View className="flex-row gap-2">
        <FormSelect control={form.control} name="ownerId" label="Owner" className="flex-1" options={owners} />
        <FormDate control={form.control} name="dueDate" label="Due date" className="w-[136px] md:w-1/2" />
      </View>
      {form.formState.isDirty && (
        <>
          <FormError message={error} />
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              label="Cancel"
              className="flex-1"
              disabled={busy}
              onPress={() => form.reset()}
            />
            <Button label="Save" className="flex-1" busy={busy} onPress={submit} />
          </View>
        </>
      )}
    </>
  );
}
