import { nameOf } from '../../db/userColumns';

/** SQL for what records call the person with some id. Null when the id is. */
export const nameById = (id: string): string =>
  `(select ${nameOf('users')} from users where users.id = ${id})`;
