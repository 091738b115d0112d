import { guard, ID, IN_PLANT, plantTable } from './plantTable';

// A settled invite loses its address, and keeps its code's hash only to say why that code no longer works.
export const invites = `
${plantTable(
  'invites',
  `${ID},
  email text,
  role text not null check (role in ('admin', 'auditor')),
  layers text[] not null check (layers <@ '{L1,L2,L3}'),
  code_hash text,
  invited_at timestamptz not null,
  expires_at timestamptz not null,
  outcome text check (outcome in ('accepted', 'revoked')),
  check (num_nulls(email, outcome) = 1),
  ${IN_PLANT}`,
)}
create unique index invites_email on invites (plant_id, lower(email));
create index invites_by_code on invites (code_hash);

create table password_resets (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  code_hash text unique,
  expires_at timestamptz not null,
  used boolean not null default false
);
create index on password_resets (user_id);
${guard('password_resets', 'user_id in (select id from users)')}
`;
