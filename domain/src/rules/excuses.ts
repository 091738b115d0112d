import type { User } from '../api/accounts';
import type { Audit } from '../api/audits';
import type { Plant } from '../api/plants';

type Excusable = Pick<Audit, 'layer' | 'assigneeId'>;
type Setting = Pick<Plant, 'auditorsMayExcuse'>;

/** The plant lets people excuse their own L1 audits, which they may do offline. */
export function mayExcuseOwn(user: Pick<User, 'id'>, audit: Excusable, plant: Setting): boolean {
  return plant.auditorsMayExcuse && audit.layer === 'L1' && audit.assigneeId === user.id;
}

export function mayExcuse(user: Pick<User, 'id' | 'role'>, audit: Excusable, plant: Setting): boolean {
  return user.role === 'admin' || mayExcuseOwn(user, audit, plant);
}
