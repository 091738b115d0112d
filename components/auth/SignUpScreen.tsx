import { yupResolver } from '@hookform/resolvers/yup';
import { signUpInput, TRIAL_DAYS } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/Form';
import { FormError } from '@/components/ui/FormError';
import { useSignUpMutation } from '@/store/api/auth';
import { SignInLink } from './AuthLink';
import { AuthScreen } from './AuthScreen';
import { emailProps, nameProps, newPasswordProps, toNextField } from './fields';
import { useSessionForm } from './useSessionForm';

export function SignUpScreen(): ReactElement {
  const form = useForm({
    resolver: yupResolver(signUpInput),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { control, setFocus } = form;
  const [send] = useSignUpMutation();
  const { submit, busy, error } = useSessionForm(form, send);

  return (
    <AuthScreen
      title="Start your trial"
      subtitle={`${TRIAL_DAYS} days free for your whole plant, no card needed.`}
      footer={<SignInLink before="Already have an account?" />}
    >
      <FormError message={error} />
      <FormText
        control={control}
        name="displayName"
        {...nameProps}
        {...toNextField}
        onSubmitEditing={() => setFocus('email')}
      />
      <FormText
        control={control}
        name="email"
        {...emailProps}
        {...toNextField}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormText
        control={control}
        name="password"
        label="Password"
        {...newPasswordProps}
        onSubmitEditing={submit}
      />
      <Button label="Create account" busy={busy} onPress={submit} />
    </AuthScreen>
  );
}
