import * as yup from 'yup';
import { LIMITS } from '../limits';
import { readAddressList } from '../rules/addressList';
import type { Instant } from '../time/instants';
import { codeField, displayNameField, emailField, newPasswordField } from './accounts';
import { field } from './fields';
import { type AccessInput, accessInput } from './users';

export const INVITE_DAYS = 7;

export interface Invite extends AccessInput {
  id: string;
  plantId: string;
  email: string;
  invitedAt: Instant;
  expiresAt: Instant;
  /** `waiting` until the mail server takes its mail, `undelivered` while that server refuses it. */
  status: 'waiting' | 'undelivered' | 'sent' | 'expired' | 'revoked';
}

export interface InvitedList {
  items: Invite[];
  /** Addresses of people who are in the plant already. They get no invite. */
  alreadyMembers: string[];
}

/** What a code is for, shown before it is accepted. */
export interface InvitePreview extends AccessInput {
  email: string;
  plantName: string;
}

export const inviteInput = accessInput.shape({ email: emailField });

function addressListProblem(text: string): string | null {
  if (text.length > LIMITS.addressList) return 'This list is too long. Paste part of it at a time.';
  const { addresses, unreadable } = readAddressList(text);
  if (unreadable[0]) return `“${unreadable[0].slice(0, LIMITS.name)}” is not an e-mail address`;
  if (addresses.length > LIMITS.invites) return `Invite at most ${LIMITS.invites} people at a time`;
  return addresses.length === 0 ? 'Enter at least one e-mail address' : null;
}

export const inviteListInput = accessInput.shape({
  emails: field
    .text(LIMITS.addressList)
    .default('')
    .test('addresses', (text, { createError }) => {
      const message = addressListProblem(text);
      // As a function, so that yup reads no template into what was typed.
      return message === null || createError({ message: () => message });
    }),
});
export type InviteListInput = yup.InferType<typeof inviteListInput>;

export const inviteCodeInput = yup.object({ code: codeField });

export const acceptInviteInput = inviteCodeInput.shape({
  displayName: displayNameField,
  password: newPasswordField,
});
export type AcceptInviteInput = yup.InferType<typeof acceptInviteInput>;
