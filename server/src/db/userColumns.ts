import { REMOVED_USER } from '@tierwalk/domain';

/** SQL for what records call the person in a row of `users`. */
export const nameOf = (alias: string): string => `coalesce(${alias}.display_name, '${REMOVED_USER}')`;

/** SQL for the API's User, from `users`. */
export const USER_COLUMNS = `
  users.id, users.id as auth_uid, users.plant_id, ${nameOf('users')} as display_name, users.email, users.role,
  users.layers, users.active, users.notifications, users.deletion_requested_at, users.erased_at`;
