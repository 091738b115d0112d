import { hasExpired, Refusal, type SuccessorInput, type User, type UserChangeInput } from '@tierwalk/domain';
import type { MemberContext } from '../../http/route';
import { editPlan } from '../planning/replan';
import { passOnWork } from './passOnWork';
import { activeAdminIds, getUser, updateUser } from './queries';
import { shutOut } from './shutOut';

/** An admin who remains without this person: the acting one, if possible. It holds only under the plant's lock. */
async function remainingAdminId({ tx, actor }: MemberContext, userId: string): Promise<string> {
  const others = (await activeAdminIds(tx)).filter((id) => id !== userId);
  if (!others[0]) throw new Refusal('last_admin');
  return others.includes(actor.id) ? actor.id : others[0];
}

/** Call it inside `editPlan`. */
export async function deactivate(
  context: MemberContext,
  userId: string,
  { successorId }: SuccessorInput,
): Promise<void> {
  await passOnWork(context, userId, { successorId, adminId: await remainingAdminId(context, userId) });
  await shutOut(context.tx, userId);
  context.sendMailSoon();
}

export function changeUser(context: MemberContext, change: UserChangeInput): Promise<User> {
  const { tx, id, plant, now } = context;
  const { role, layers, active } = change;
  const onlyDeactivates = active === false && !role && !layers;
  if (hasExpired(plant, now) && !onlyDeactivates) throw new Refusal('plant_expired');

  return editPlan(context, async () => {
    const user = await getUser(tx, id);
    if (user.erasedAt) throw new Refusal('user_erased');
    if (role === 'auditor') await remainingAdminId(context, id);
    if (user.active && active === false) await deactivate(context, id, change);
    return updateUser(tx, id, { role, layers, active });
  });
}
