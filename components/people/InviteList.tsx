import { useIsFocused } from '@react-navigation/native';
import type { Invite } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { type Action, Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DataList } from '@/components/ui/DataList';
import { formatDay } from '@/components/ui/dates';
import { EmptyState } from '@/components/ui/EmptyState';
import { Check, CircleAlert, Clock, Hourglass, Mail, UserPlus } from '@/components/ui/icons';
import type { Query } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/hooks/useConfirm';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useToast } from '@/hooks/useToast';
import { useInvitesQuery, useResendInviteMutation, useRevokeInviteMutation } from '@/store/api/invites';
import { AccessBadges } from './PersonParts';

export const inviteAction: Action = {
  label: 'Invite',
  icon: UserPlus,
  onPress: () => router.push('/people/invite'),
};

const WHILE_SENDING_EVERY = 3000;

const STATUS_LOOKS: Record<Invite['status'], BadgeProps> = {
  waiting: { label: 'Sending', icon: Hourglass },
  sent: { label: 'Sent', icon: Check, tone: 'success' },
  undelivered: { label: 'Not delivered', icon: CircleAlert, tone: 'danger' },
  expired: { label: 'Expired', icon: Clock, tone: 'warning' },
  revoked: { label: 'Revoked' },
};

function InviteStatus({ invite: { status, expiresAt } }: { invite: Invite }): ReactElement {
  const { today, wallTimeOf } = usePlantTime();
  const day = formatDay(wallTimeOf(expiresAt).date, today);
  const when = status === 'expired' ? `on ${day}` : `Valid until ${day}`;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Badge {...STATUS_LOOKS[status]} />
      <Text variant="meta">{status === 'undelivered' ? 'Check the address' : when}</Text>
    </View>
  );
}

function InviteActions({ invite: { id, email } }: { invite: Invite }): ReactElement {
  const toast = useToast();
  const confirm = useConfirm();
  const [resend, resending] = useResendInviteMutation();
  const [revoke, revoking] = useRevokeInviteMutation();
  const report = (call: { unwrap: () => Promise<unknown> }, done: string): Promise<void> =>
    call.unwrap().then(() => toast.success(done), toast.error);
  const askToRevoke = async (): Promise<void> => {
    const message = `The link and code sent to ${email} will stop working.`;
    if (await confirm({ title: 'Revoke this invite?', message, confirmLabel: 'Revoke', danger: true }))
      await report(revoke(id), 'Invite revoked');
  };
  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        label="Resend"
        aria-label={`Resend to ${email}`}
        busy={resending.isLoading}
        onPress={() => report(resend(id), 'Invite sent again, with a new code')}
        className="flex-1"
      />
      <Button
        variant="dangerOutline"
        label="Revoke"
        aria-label={`Revoke for ${email}`}
        busy={revoking.isLoading}
        onPress={askToRevoke}
        className="flex-1"
      />
    </View>
  );
}

function Invitee({ invite }: { invite: Invite }): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="strong">{invite.email}</Text>
      <AccessBadges of={invite} />
    </View>
  );
}

export function InviteList({ query, header }: { query: Query<Invite[]>; header: ReactNode }): ReactElement {
  const sending = useIsFocused() && query.data?.some(({ status }) => status === 'waiting');
  useInvitesQuery(undefined, { pollingInterval: sending ? WHILE_SENDING_EVERY : 0 });
  return (
    <DataList
      query={query}
      items={query.data}
      keyOf={({ id }) => id}
      header={header}
      columns={[
        { title: 'Invited', flex: 2, render: (invite) => <Invitee invite={invite} /> },
        { title: 'Status', render: (invite) => <InviteStatus invite={invite} /> },
        { title: 'Actions', width: 232, render: (invite) => <InviteActions invite={invite} /> },
      ]}
      renderCard={(invite) => (
        <Card>
          <Invitee invite={invite} />
          <InviteStatus invite={invite} />
          <InviteActions invite={invite} />
        </Card>
      )}
      empty={
        <EmptyState
          icon={Mail}
          title="No open invites"
          message="Invite supervisors, managers and plant leaders. There is no limit on people."
          action={{ ...inviteAction, label: 'Invite people' }}
        />
      }
    />
  );
}
