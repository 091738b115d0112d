import { yupResolver } from '@hookform/resolvers/yup';
import { acceptInviteInput, inviteCodeInput, type InvitePreview } from '@tierwalk/domain';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/Form';
import { FormError } from '@/components/ui/FormError';
import { useSubmit } from '@/components/ui/useSubmit';
import { anyText, useRouteFilters } from '@/hooks/useRouteFilters';
import { useAcceptInviteMutation, usePreviewInviteMutation } from '@/store/api/auth';
import { SignInLink } from './AuthLink';
import { AuthScreen } from './AuthScreen';
import { codeProps, nameProps, newPasswordProps, toNextField } from './fields';
import { useSessionForm } from './useSessionForm';

type CheckedInvite = InvitePreview & { code: string };

const footer = <SignInLink before="Already joined?" />;

function CodeStep({
  linkCode,
  onChecked,
}: {
  linkCode: string;
  onChecked: (invite: CheckedInvite) => void;
}): ReactElement {
  const form = useForm({ resolver: yupResolver(inviteCodeInput), defaultValues: { code: linkCode } });
  const [preview] = usePreviewInviteMutation();
  const { submit, busy, error } = useSubmit(form, async ({ code }) =>
    onChecked({ ...(await preview({ code }).unwrap()), code }),
  );
  const linkUnchecked = useRef(linkCode !== '');
  useEffect(() => {
    if (linkUnchecked.current) submit();
    linkUnchecked.current = false;
  }, [submit]);

  return (
    <AuthScreen
      title="Join your plant"
      subtitle="Type the code from your invite, or paste its link."
      footer={footer}
    >
      <FormError message={error} />
      <FormText
        control={form.control}
        name="code"
        label="Invite code"
        {...codeProps}
        onSubmitEditing={submit}
      />
      <Button label="Continue" busy={busy} onPress={submit} />
    </AuthScreen>
  );
}

function JoinStep({ invite: { code, plantName, email, role } }: { invite: CheckedInvite }): ReactElement {
  const form = useForm({
    resolver: yupResolver(acceptInviteInput),
    defaultValues: { code, displayName: '', password: '' },
  });
  const [accept] = useAcceptInviteMutation();
  const { submit, busy, error } = useSessionForm(form, accept);

  return (
    <AuthScreen
      title={`Join ${plantName}`}
      subtitle={`You are invited as an ${role}, and will sign in with ${email}.`}
      footer={footer}
    >
      <FormError message={error} />
      <FormText
        control={form.control}
        name="displayName"
        {...nameProps}
        {...toNextField}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        label="Choose a password"
        {...newPasswordProps}
        onSubmitEditing={submit}
      />
      <Button label="Join" busy={busy} onPress={submit} />
    </AuthScreen>
  );
}

function Steps({ linkCode }: { linkCode: string }): ReactElement {
  const [invite, setInvite] = useState<CheckedInvite>();
  return invite ? <JoinStep invite={invite} /> : <CodeStep linkCode={linkCode} onChecked={setInvite} />;
}

export function AcceptInviteScreen(): ReactElement {
  const { code = '' } = useRouteFilters({ code: anyText }).filters;
  return <Steps key={code} linkCode={code} />;
}
