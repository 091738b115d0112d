import { yupResolver } from '@hookform/resolvers/yup';
import { type AccessInput, accessInput, mayBeErased, type User } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { RotateCcw, Trash, UserX } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { type Confirmation, useConfirm } from '@/hooks/useConfirm';
import { useUser } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { offlineApi } from '@/store/api/offline';
import { useChangeUserMutation } from '@/store/api/users';
import { AccessFields } from './AccessFields';
import { DeletionRequest } from './DeletionRequest';
import { PersonName } from './PersonParts';
import { RoutedItem } from './RoutedItem';

const STEPPING_DOWN: Confirmation = {
  title: 'Stop being an admin?',
  message: 'Only another admin can make you one again.',
  confirmLabel: 'Become an auditor',
  danger: true,
};

function AccountActions({ person }: { person: User }): ReactElement {
  const { id, displayName, active } = person;
  const toast = useToast();
  const [changeUser] = useChangeUserMutation();
  const reactivate = (): Promise<void> =>
    changeUser({ id, active: true })
      .unwrap()
      .then(() => toast.success(`${displayName} can sign in again`), toast.error);
  return (
    <Card title="Account">
      <View>
        {active ? (
          <ListRow
            icon={UserX}
            tone="warning"
            title="Deactivate"
            meta="Ends their access and hands their work to others"
            onPress={() => router.push(`/people/${id}/deactivate`)}
          />
        ) : (
          <ListRow
            icon={RotateCcw}
            title="Reactivate"
            meta="They are deactivated, and cannot sign in"
            chevron={false}
            onPress={reactivate}
          />
        )}
        {mayBeErased(person) && (
          <ListRow
            icon={Trash}
            tone="danger"
            title="Erase personal data"
            meta="Removes their name and address for good"
            onPress={() => router.push(`/people/${id}/erase`)}
          />
        )}
      </View>
    </Card>
  );
}

function PersonEditor({ person }: { person: User }): ReactElement {
  const { id, role, layers } = person;
  const isMe = useUser().id === id;
  const confirm = useConfirm();
  const [changeUser] = useChangeUserMutation();
  const form = useForm({
    resolver: yupResolver(accessInput),
    values: { role, layers },
    resetOptions: { keepDirtyValues: true },
  });
  const save = async (access: AccessInput): Promise<User | false> => {
    const steppingDown = isMe && access.role !== 'admin';
    if (steppingDown && !(await confirm(STEPPING_DOWN))) return false;
    return changeUser({ id, ...access }).unwrap();
  };
  return (
    <EditorScreen
      title="Edit person"
      fallback="/people"
      form={form}
      onSave={save}
      savedMessage="Person saved"
    >
      <DeletionRequest person={person} />
      <Card>
        <PersonName person={person} />
        <AccessFields control={form.control} />
      </Card>
      <AccountActions person={person} />
    </EditorScreen>
  );
}

export function RoutedPerson({ children }: { children: (person: User) => ReactElement }): ReactElement {
  const { data, error, isFetching, refetch } = offlineApi.usePeopleQuery();
  const remaining = data?.filter(({ erasedAt }) => !erasedAt);
  return (
    <RoutedItem title="Person" query={{ data: remaining, error, isFetching, refetch }}>
      {children}
    </RoutedItem>
  );
}

export function PersonScreen(): ReactElement {
  return <RoutedPerson>{(person) => <PersonEditor person={person} />}</RoutedPerson>;
}
