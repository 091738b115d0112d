import { yupResolver } from '@hookform/resolvers/yup';
import { forgotPasswordInput } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/Form';
import { FormError } from '@/components/ui/FormError';
import { useSubmit } from '@/components/ui/useSubmit';
import { anyText, useRouteFilters } from '@/hooks/useRouteFilters';
import { useForgotPasswordMutation } from '@/store/api/auth';
import { SignInLink } from './AuthLink';
import { AuthScreen } from './AuthScreen';
import { emailProps } from './fields';

export function ForgotPasswordScreen(): ReactElement {
  const { email = '' } = useRouteFilters({ email: anyText }).filters;
  const form = useForm({ resolver: yupResolver(forgotPasswordInput), defaultValues: { email } });
  const [requestReset] = useForgotPasswordMutation();
  const { submit, busy, error } = useSubmit(form, async (values) => {
    await requestReset(values).unwrap();
    router.push('/auth/reset-password');
  });

  return (
    <AuthScreen
      title="Forgot your password?"
      subtitle="We will mail you a link and a code for choosing a new one."
      footer={<SignInLink before="Remembered it?" />}
    >
      <FormError message={error} />
      <FormText
        control={form.control}
        name="email"
        {...emailProps}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Button label="Send the code" busy={busy} onPress={submit} />
    </AuthScreen>
  );
}
