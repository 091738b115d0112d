import type {
  AcceptInviteInput,
  ChangePasswordInput,
  ForgotPasswordInput,
  InvitePreview,
  ResetPasswordInput,
  Session,
  SignInInput,
  SignUpInput,
} from '@tierwalk/domain';
import { api } from './base';

export const {
  useSignInMutation,
  useSignUpMutation,
  usePreviewInviteMutation,
  useAcceptInviteMutation,
  useForgotPasswordMutation,
  useResetPasswordMutation,
  useChangePasswordMutation,
} = api.injectEndpoints({
  endpoints: (build) => {
    const post = <Reply, Body extends object>(url: string) =>
      build.mutation<Reply, Body>({ query: (body) => ({ url, method: 'POST', body }) });
    return {
      signIn: post<Session, SignInInput>('/auth/sign-in'),
      signUp: post<Session, SignUpInput>('/auth/sign-up'),
      previewInvite: post<InvitePreview, { code: string }>('/auth/preview-invite'),
      acceptInvite: post<Session, AcceptInviteInput>('/auth/accept-invite'),
      forgotPassword: post<void, ForgotPasswordInput>('/auth/forgot-password'),
      resetPassword: post<Session, ResetPasswordInput>('/auth/reset-password'),
      changePassword: post<void, ChangePasswordInput>('/me/password'),
    };
  },
});
