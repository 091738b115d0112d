import { yupResolver } from '@hookform/resolvers/yup';
import { signInInput, TRIAL_DAYS } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FormText } from '@/components/ui/Form';
import { FormError } from '@/components/ui/FormError';
import { Info, Ticket } from '@/components/ui/icons';
import { useSessionExpired } from '@/hooks/useSession';
import { useSignInMutation } from '@/store/api/auth';
import { AuthLink } from './AuthLink';
import { AuthScreen } from './AuthScreen';
import { emailProps, passwordProps, toNextField } from './fields';
import { useSessionForm } from './useSessionForm';

export function SignInScreen(): ReactElement {
  const sessionExpired = useSessionExpired();
  const form = useForm({ resolver: yupResolver(signInInput), defaultValues: { email: '', password: '' } });
  const [send] = useSignInMutation();
  const { submit, busy, error } = useSessionForm(form, send);
  const forgotPassword = (): void =>
    router.push({ pathname: '/auth/forgot-password', params: { email: form.getValues('email') } });

  return (
    <AuthScreen
      title="Sign in"
      footer={
        <AuthLink
          before="New plant? "
          label={`Start a ${TRIAL_DAYS}-day trial`}
          after=", no card needed"
          onPress={() => router.push('/auth/sign-up')}
        />
      }
    >
      {sessionExpired && !error && (
        <Callout icon={Info} message="Your session has ended. Sign in again: any unsent work is kept." />
      )}
      <FormError message={error} />
      <FormText
        control={form.control}
        name="email"
        {...emailProps}
        {...toNextField}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        label="Password"
        {...passwordProps}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <AuthLink label="Forgot password?" onPress={forgotPassword} className="-my-3.5 self-end" />
      <Button label="Sign in" busy={busy} onPress={submit} />
      <Button
        variant="secondary"
        icon={Ticket}
        label="I have an invite code"
        onPress={() => router.push('/auth/accept-invite')}
      />
    </AuthScreen>
  );
}
