import { yupResolver } from '@hookform/resolvers/yup';
import {
  counted,
  fieldRefusal,
  INVITE_DAYS,
  type InviteListInput,
  inviteListInput,
  readAddressList,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { emailInput, FormText } from '@/components/ui/Form';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/hooks/useToast';
import { useInviteListMutation } from '@/store/api/invites';
import { AccessFields } from './AccessFields';

const NEW_INVITE: InviteListInput = { emails: '', role: 'auditor', layers: ['L1'] };

export function InviteScreen(): ReactElement {
  const toast = useToast();
  const [inviteList] = useInviteListMutation();
  const form = useForm({ resolver: yupResolver(inviteListInput), defaultValues: NEW_INVITE });
  const found = readAddressList(useWatch({ control: form.control, name: 'emails' })).addresses.length;

  const send = async (values: InviteListInput): Promise<void> => {
    const { items, alreadyMembers } = await inviteList(values).unwrap();
    if (items.length === 0)
      throw fieldRefusal('already_member', 'emails', `Already in your plant: ${alreadyMembers.join(', ')}`);
    const skipped = alreadyMembers.length > 0 ? `, ${alreadyMembers.length} already in your plant` : '';
    toast.success(`${counted(items.length, 'person', 'people')} invited${skipped}`);
  };

  return (
    <EditorScreen
      title="Invite people"
      saveLabel="Send"
      fallback="/people?view=invites"
      form={form}
      onSave={send}
    >
      <Card>
        <FormText
          control={form.control}
          name="emails"
          label="E-mail addresses"
          {...emailInput}
          autoComplete="off"
          multiline
          placeholder="name@yourplant.com"
          hint={found > 1 ? `${found} addresses` : 'Type one, or paste a list from a mail or a spreadsheet.'}
        />
        <AccessFields control={form.control} />
      </Card>
      <Text variant="meta">
        Each person gets a mail with a link and a code, which work for {INVITE_DAYS} days.
      </Text>
    </EditorScreen>
  );
}
