import { ID, plantTable, refers } from './plantTable';

export const handovers = plantTable(
  'handovers',
  `${ID},
  from_user_id uuid not null,
  to_user_id uuid not null,
  "from" date not null,
  "to" date not null check ("to" >= "from"),
  handed_by uuid not null,
  handed_at timestamptz not null,
  position bigint generated always as identity,
  ${refers('from_user_id', 'users')},
  ${refers('to_user_id', 'users')},
  ${refers('handed_by', 'users')}`,
);
