import { counted, type SuccessorInput, type User, type Workload } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormSelect } from '@/components/ui/Form';
import { FormError } from '@/components/ui/FormError';
import { ClipboardCheck, CloudUpload, MapPin, TriangleAlert } from '@/components/ui/icons';
import { personOptionsWithEmail } from '@/components/ui/options';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useSubmit } from '@/components/ui/useSubmit';
import { type Confirmation, useConfirm } from '@/hooks/useConfirm';
import { usePeople } from '@/hooks/usePeople';
import { useUser } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { useWorkloadQuery } from '@/store/api/users';
import { signOut } from '@/store/session/thunks';
import { PersonName } from './PersonParts';

const SHARED_OUT =
  'Areas go to an admin, findings to their area’s owner, and audits to the rest of each rotation.';
const TAKEN_OVER = 'They get the areas, the findings, and the audits of the layers that they hold.';

function HandOver({
  person,
  workload,
  control,
}: {
  person: User;
  workload: Workload;
  control: Control<SuccessorInput>;
}): ReactElement {
  const { areas, findings, audits } = workload;
  const others = usePeople().active.filter(({ id }) => id !== person.id);
  const successorId = useWatch({ control, name: 'successorId' });
  if (areas + findings + audits === 0)
    return <Text>They have no areas, findings or audits to hand over.</Text>;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Badge icon={MapPin} label={counted(areas, 'area')} />
        <Badge icon={TriangleAlert} label={counted(findings, 'unclosed finding')} />
        <Badge icon={ClipboardCheck} label={counted(audits, 'scheduled audit')} />
      </View>
      <FormSelect
        searchable
        control={control}
        name="successorId"
        label="Successor"
        options={[{ value: '', label: 'Nobody: share it out' }, ...personOptionsWithEmail(others)]}
        hint={`${successorId ? TAKEN_OVER : SHARED_OUT} An audit that nobody can take shows to admins as unassigned.`}
      />
    </>
  );
}

function SyncFirst({ inProgress = 0 }: { inProgress?: number }): ReactElement {
  const unfinished = inProgress > 0 ? ` They have ${counted(inProgress, 'audit')} in progress.` : '';
  return (
    <Callout
      tone="warning"
      icon={CloudUpload}
      title="Have them sync first"
      message={`Unsent answers and photos stay on their device and cannot be sent afterwards. Ask them to open Tierwalk with a connection.${unfinished}`}
    />
  );
}

interface LeavingFormProps {
  person: User;
  action: string;
  effect: string;
  confirmation?: Confirmation;
  doneMessage: string;
  send: (successor: SuccessorInput) => Promise<unknown>;
}

/** Says what ending someone's access does, and asks who takes their work. */
export function LeavingForm({
  person,
  action,
  effect,
  confirmation,
  doneMessage,
  send,
}: LeavingFormProps): ReactElement {
  const isMe = useUser().id === person.id;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const workload = useWorkloadQuery(person.id);
  const form = useForm<SuccessorInput>({ defaultValues: { successorId: null } });
  const { submit, busy, error } = useSubmit(form, async (successor) => {
    if (confirmation && !(await confirm(confirmation))) return;
    await send(successor);
    toast.success(doneMessage);
    if (isMe) await dispatch(signOut());
    else router.dismissTo('/people');
  });

  return (
    <DetailScreen
      narrow
      title={action}
      fallback="/people"
      banner={error ? <FormError message={error} /> : null}
    >
      <Card>
        <PersonName person={person} />
        <Text>{effect}</Text>
      </Card>
      {person.active && (
        <>
          <SyncFirst inProgress={workload.data?.auditsInProgress} />
          <Card title="Hand over their work">
            <QueryView query={workload}>
              {(data) => <HandOver person={person} workload={data} control={form.control} />}
            </QueryView>
          </Card>
        </>
      )}
      <Button variant="danger" label={action} busy={busy} onPress={submit} className="md:self-end" />
    </DetailScreen>
  );
}
