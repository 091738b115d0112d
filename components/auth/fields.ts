// Spread on a FormText, so that keyboards and password managers know each field.
import { LIMITS } from '@tierwalk/domain';
import { emailInput } from '@/components/ui/Form';
import { Lock, Mail, Ticket, User } from '@/components/ui/icons';

export const nameProps = {
  label: 'Your name',
  icon: User,
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;

export const emailProps = { ...emailInput, label: 'E-mail', icon: Mail, placeholder: 'you@yourplant.com' };

export const passwordProps = { icon: Lock, password: true, autoComplete: 'current-password' } as const;

export const newPasswordProps = {
  ...passwordProps,
  autoComplete: 'new-password',
  hint: `At least ${LIMITS.passwordMin} characters`,
} as const;

export const codeProps = {
  icon: Ticket,
  placeholder: 'XXXX-XXXX-XXXX-XXXX',
  autoComplete: 'one-time-code',
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;

/** The return key moves on to another field, and the keyboard stays. */
export const toNextField = { returnKeyType: 'next', submitBehavior: 'submit' } as const;
