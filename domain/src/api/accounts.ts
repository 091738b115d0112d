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
