import { yupResolver } from '@hookform/resolvers/yup';
import { signUpInput } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { emailProps, nameProps } from '@/components/auth/fields';
import { Card } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormText } from '@/components/ui/Form';
import { TextField } from '@/components/ui/TextField';
import { useUser } from '@/hooks/useSession';
import { useChangeProfileMutation } from '@/store/api/users';

const nameInput = signUpInput.pick(['displayName']);

export function ProfileScreen(): ReactElement {
  const { displayName, email } = useUser();
  const [changeProfile] = useChangeProfileMutation();
  const form = useForm({ resolver: yupResolver(nameInput), defaultValues: { displayName } });
  return (
    <EditorScreen
      title="Edit profile"
      fallback="/settings"
      form={form}
      savedMessage="Profile saved"
      onSave={(profile) => changeProfile(profile).unwrap()}
    >
      {({ submit }) => (
        <Card>
          <FormText
            control={form.control}
            name="displayName"
            {...nameProps}
            hint="Shown on your audits and findings."
            onSubmitEditing={submit}
          />
          <TextField
            {...emailProps}
            disabled
            value={email ?? ''}
            hint="You sign in with this. To use another address, ask an admin to invite it."
          />
        </Card>
      )}
    </EditorScreen>
  );
}
