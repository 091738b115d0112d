// SQL for what a row's ids stand for. Unlike a join, a sub-select runs only for the rows that a page keeps.
import { nameOf } from './userColumns';

/** Null when the id is. */
export const personNameOf = (id: string): string =>
  `(select ${nameOf('users')} from users where users.id = ${id})`;

export const areaNameOf = (id: string): string => `(select name from areas where id = ${id})`;

/** As it was worded for a row of `answers` or `findings`. */
export const questionTextOf = (row: string): string =>
  `(select text from question_versions where question_id = ${row}.question_id and version = ${row}.question_version)`;
