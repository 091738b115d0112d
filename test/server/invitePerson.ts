// Steps that read mail from `GET /dev/mail`, so they work against any running dev server.
import { LAYERS } from '@tierwalk/domain';
import { type ApiClient, apiClient } from './client';
import { newLogin, type Person } from './stories';

/** The invite or reset code at the end of a mail's link. */
export function codeIn(mail: { text: string } | undefined): string {
  return /code=(\S+)$/m.exec(mail!.text)![1]!;
}

export async function lastMailTo(url: string, email: string): Promise<{ subject: string; text: string }> {
  const { items } = await apiClient(url).get('/dev/mail');
  return items.findLast(({ to }: { to: string }) => to === email);
}

/** Invites someone and accepts for them. They are an auditor who holds every layer, unless said otherwise. */
export async function invitePerson(
  admin: ApiClient,
  { displayName = 'Day supervisor', role = 'auditor', layers = LAYERS as readonly string[] } = {},
): Promise<Person> {
  const { email, password } = newLogin();
  await admin.post('/invites', { email, role, layers });
  const code = codeIn(await lastMailTo(admin.url, email));
  const { token, user } = await apiClient(admin.url).post('/auth/accept-invite', {
    code,
    displayName,
    password,
  });
  return { ...apiClient(admin.url, token), id: user.id, email, password };
}
