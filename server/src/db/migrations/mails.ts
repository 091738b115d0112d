import { CURRENT_PLANT, guard, refers } from './plantTable';

// A waiting mail holds no address and no code: both are supplied when it is sent.
// A reset's mail has no plant, as the account may have none.
export const mails = `
create table mails (
  id bigint generated always as identity primary key,
  plant_id uuid default ${CURRENT_PLANT},
  user_id uuid,
  invite_id uuid,
  reset_id uuid references password_resets on delete cascade,
  content jsonb not null,
  refusals integer not null default 0,
  retry_at timestamptz,
  check (num_nonnulls(user_id, invite_id, reset_id) = 1 and num_nonnulls(plant_id, reset_id) = 1),
  ${refers('user_id', 'users')},
  ${refers('invite_id', 'invites')} on delete cascade
);
create index mails_in_turn on mails (retry_at nulls first, (reset_id is null), id);
${guard('mails')}
`;
