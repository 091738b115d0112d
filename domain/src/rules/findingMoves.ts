import type { User } from '../api/accounts';
import type { Finding, MoveInput } from '../api/findings';
import { fieldRefusal, Refusal } from '../refusals';
import type { FindingStatus } from '../vocabulary';
import { isNote } from './findings';

type Actor = Pick<User, 'id' | 'role'>;
type Movable = Pick<Finding, 'status' | 'ownerId'>;

/** How many audits ask again after a fix, unless whoever closes the finding says otherwise. */
export const USUAL_RECHECKS = 3;

const MOVES: Record<FindingStatus, FindingStatus[]> = {
  open: ['contained', 'closed'],
  contained: ['closed'],
  closed: ['open'],
};

const answersFor = (user: Actor, { ownerId }: Movable): boolean =>
  user.role === 'admin' || user.id === ownerId;

function mayMoveTo(user: Actor, finding: Movable, to: FindingStatus): boolean {
  if (to === 'open') return user.role === 'admin';
  return to === 'contained' || answersFor(user, finding);
}

/** The states to which this person may move a finding, the usual next one first. */
export function allowedMoves(user: Actor, finding: Movable): FindingStatus[] {
  return MOVES[finding.status].filter((to) => mayMoveTo(user, finding, to));
}

export function moveRefusal(
  user: Actor,
  finding: Movable,
  { from, to, note }: Pick<MoveInput, 'from' | 'to' | 'note'>,
): Refusal | null {
  if (to === finding.status || (from && from !== finding.status)) return new Refusal('finding_moved');
  if (!MOVES[finding.status].includes(to)) return new Refusal('move_not_allowed');
  if (!mayMoveTo(user, finding, to)) return new Refusal(to === 'open' ? 'admin_only' : 'not_finding_owner');
  return isNote(note) ? null : fieldRefusal('note_required', 'note');
}

/** Why this person may not change a finding's owner or due date. Null when they may. */
export function reassignRefusal(user: Actor, finding: Movable): Refusal | null {
  if (!answersFor(user, finding)) return new Refusal('not_finding_owner');
  return finding.status === 'closed' ? new Refusal('finding_closed') : null;
}
