import { yupResolver } from '@hookform/resolvers/yup';
import { resetPasswordInput } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/Form';
import { FormError } from '@/components/ui/FormError';
import { anyText, useRouteFilters } from '@/hooks/useRouteFilters';
import { useResetPasswordMutation } from '@/store/api/auth';
import { SignInLink } from './AuthLink';
import { AuthScreen } from './AuthScreen';
import { codeProps, newPasswordProps, toNextField } from './fields';
import { useSessionForm } from './useSessionForm';

const FROM_LINK = {
  title: 'Choose a new password',
  subtitle: 'You will be signed out on your other devices.',
};
const AWAITING_MAIL = {
  title: 'Check your e-mail',
  subtitle: 'If that address has an account, a code is on its way. It works for an hour.',
};

export function ResetPasswordScreen(): ReactElement {
  const { code = '' } = useRouteFilters({ code: anyText }).filters;
  const form = useForm({ resolver: yupResolver(resetPasswordInput), values: { code, password: '' } });
  const [reset] = useResetPasswordMutation();
  const { submit, busy, error } = useSessionForm(form, reset);

  return (
    <AuthScreen {...(code ? FROM_LINK : AWAITING_MAIL)} footer={<SignInLink before="Remembered it?" />}>
      <FormError message={error} />
      <FormText
        control={form.control}
        name="code"
        label="Code"
        {...codeProps}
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
      <Button label="Save and sign in" busy={busy} onPress={submit} />
      <Button
        variant="secondary"
        label="Ask for a new code"
        onPress={() => router.dismissTo('/auth/forgot-password')}
      />
    </AuthScreen>
  );
}
