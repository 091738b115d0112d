import * as yup from 'yup';
import { LIMITS } from '../limits';
import type { Instant } from '../time/instants';
import type { Layer, Role } from '../vocabulary';
import { field } from './fields';
import type { Plant } from './plants';

/** Every reply carries the server's clock in this header, so the app can correct its own. */
export const SERVER_TIME_HEADER = 'Tierwalk-Time';

export interface User {
  id: string;
  authUid: string;
  plantId: string | null;
  displayName: string;
  /** Null once erased, and in the list of people that an auditor reads. */
  email: string | null;
  role: Role;
  layers: Layer[];
  active: boolean;
  /** Off mutes mail and push, not the inbox. */
  notifications: boolean;
  deletionRequestedAt: Instant | null;
  erasedAt: Instant | null;
}

export interface Me {
  user: User;
  plant: Plant | null;
}

export interface Session extends Me {
  token: string;
}

export const displayNameField = field.text(LIMITS.name).required('Enter your name');
export const emailField = field.email().required('Enter your e-mail');
/** An invite or reset code, or the whole link that ends in one. */
export const codeField = field.text(LIMITS.link).required('Enter the code from your e-mail');
export const newPasswordField = yup
  .string()
  .min(LIMITS.passwordMin)
  .max(LIMITS.password)
  .required('Choose a password');

export const signUpInput = yup.object({
  displayName: displayNameField,
  email: emailField,
  password: newPasswordField,
});
export type SignUpInput = yup.InferType<typeof signUpInput>;

export const signInInput = yup.object({
  email: emailField,
  password: yup.string().max(LIMITS.password).required('Enter your password'),
});
export type SignInInput = yup.InferType<typeof signInInput>;

export const forgotPasswordInput = yup.object({ email: emailField });
export type ForgotPasswordInput = yup.InferType<typeof forgotPasswordInput>;

export const resetPasswordInput = yup.object({ code: codeField, password: newPasswordField });
export type ResetPasswordInput = yup.InferType<typeof resetPasswordInput>;

export const changePasswordInput = yup.object({
  currentPassword: yup.string().max(LIMITS.password).required('Enter your current password'),
  password: newPasswordField,
});
export type ChangePasswordInput = yup.InferType<typeof changePasswordInput>;

export const profileInput = yup.object({
  displayName: field.text(LIMITS.name).min(1, 'Enter your name'),
  notifications: yup.boolean(),
});
export type ProfileInput = yup.InferType<typeof profileInput>;
