import { mayBeErased, Refusal, type SuccessorInput, type User } from '@tierwalk/domain';
import { inPlant } from '../../db/plantTransaction';
import type { AccountContext, MemberContext } from '../../http/route';
import { editPlan, lockPlant } from '../planning/replan';
import { deactivate } from './changeUser';
import { announceDeletions, withdrawDeletionNotices } from './deletionNotices';
import { getUser, updateUser } from './queries';
import { abandonPlant, eraseAccount } from './shutOut';

/** Asking again keeps the first deadline. Without a plant there is no admin to confirm, so it happens at once. */
export function requestDeletion({ db, actor, plant, now, sendMailSoon }: AccountContext): Promise<User> {
  if (!plant) return db.transaction((tx) => eraseAccount(tx, actor, now));
  return inPlant(db, plant, now, async (scope) => {
    const { tx } = scope;
    await tx('users').where({ id: actor.id, deletionRequestedAt: null }).update({ deletionRequestedAt: now });
    await announceDeletions(scope);
    sendMailSoon();
    return getUser(tx, actor.id);
  });
}

export async function withdrawDeletionRequest({ tx, actor }: MemberContext): Promise<User> {
  await lockPlant(tx);
  await withdrawDeletionNotices(tx, actor.id);
  return updateUser(tx, actor.id, { deletionRequestedAt: null });
}

export function eraseUser(context: MemberContext, successor: SuccessorInput): Promise<User> {
  const { tx, id, plant, now } = context;
  return editPlan(context, async () => {
    const user = await getUser(tx, id);
    if (user.erasedAt) return user;
    if (!mayBeErased(user)) throw new Refusal('deletion_not_requested');

    const someoneRemains = await tx('users').whereNot({ id }).whereNull('erasedAt').first('id');
    if (someoneRemains) await deactivate(context, id, successor);
    else await abandonPlant(tx, plant.id);
    await withdrawDeletionNotices(tx, id);
    return eraseAccount(tx, user, now);
  });
}
