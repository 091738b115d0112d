import type { User } from '../api/accounts';
import type { Layer } from '../vocabulary';

export function mayAudit(user: Pick<User, 'active' | 'layers'>, layer: Layer): boolean {
  return user.active && user.layers.includes(layer);
}
