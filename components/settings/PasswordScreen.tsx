import { yupResolver } from '@hookform/resolvers/yup';
import { changePasswordInput } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { newPasswordProps, passwordProps, toNextField } from '@/components/auth/fields';
import { Card } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormText } from '@/components/ui/Form';
import { Text } from '@/components/ui/Text';
import { useChangePasswordMutation } from '@/store/api/auth';

export function PasswordScreen(): ReactElement {
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: yupResolver(changePasswordInput),
    defaultValues: { currentPassword: '', password: '' },
  });
  return (
    <EditorScreen
      title="Change password"
      fallback="/settings"
      form={form}
      savedMessage="Password changed"
      onSave={(passwords) => changePassword(passwords).unwrap()}
    >
      {({ submit }) => (
        <>
          <Card>
            <FormText
              control={form.control}
              name="currentPassword"
              label="Current password"
              {...passwordProps}
              {...toNextField}
              onSubmitEditing={() => form.setFocus('password')}
            />
            <FormText
              control={form.control}
              name="password"
              label="New password"
              {...newPasswordProps}
              onSubmitEditing={submit}
            />
          </Card>
          <Text variant="meta">You stay signed in here, and are signed out on your other devices.</Text>
        </>
      )}
    </EditorScreen>
  );
}
