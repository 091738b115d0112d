import { CURRENT_PLANT, guard, ID, IN_PLANT, plantTable, refers } from './plantTable';

export const plants = `
create table plants (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null,
  photo_setting boolean not null default true,
  auditors_may_excuse boolean not null default false,
  plan text check (plan in ('monthly', 'yearly')),
  trial_ends_at timestamptz not null,
  paid_through timestamptz,
  payment_failed_at timestamptz,
  end_warned_at timestamptz,
  morning_round_at timestamptz,
  created_at timestamptz not null,
  planned_at timestamptz not null,
  planning_due_at timestamptz not null
);
${guard('plants', `id = ${CURRENT_PLANT}`)}

create table users (
  id uuid primary key default gen_random_uuid(),
  plant_id uuid default ${CURRENT_PLANT} references plants,
  display_name text,
  email text,
  password_hash text,
  role text not null check (role in ('admin', 'auditor')),
  layers text[] not null check (layers <@ '{L1,L2,L3}'),
  active boolean not null default true,
  notifications boolean not null default true,
  created_at timestamptz not null,
  deletion_requested_at timestamptz,
  erased_at timestamptz,
  unique (plant_id, id),
  check (num_nulls(display_name, email, password_hash) = case when erased_at is null then 0 else 3 end)
);
create unique index users_email on users (lower(email));
${guard('users')}

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  last_used_at timestamptz not null
);
create index on sessions (user_id);
${guard('sessions', 'user_id in (select id from users)')}

create table throttles (key varchar(255) primary key, points integer not null default 0, expire bigint);

${plantTable(
  'shifts',
  `${ID},
  name text not null,
  start text not null,
  "end" text not null,
  weekdays integer[] not null,
  active boolean not null default true,
  ${IN_PLANT}`,
)}
create unique index shifts_name on shifts (plant_id, lower(name)) where active;

${plantTable(
  'areas',
  `${ID},
  name text not null,
  owner_user_id uuid not null,
  active boolean not null default true,
  position bigint generated always as identity,
  ${refers('owner_user_id', 'users')}`,
)}
create unique index areas_name on areas (plant_id, lower(name)) where active;

${plantTable(
  'closures',
  `${ID},
  "from" date not null,
  "to" date not null check ("to" >= "from"),
  reason text not null,
  area_ids uuid[] not null,
  ${IN_PLANT}`,
)}

${plantTable('teams', `${ID}, name text not null, active boolean not null default true, ${IN_PLANT}`)}
create unique index teams_name on teams (plant_id, lower(name)) where active;

${plantTable(
  'team_members',
  `team_id uuid not null,
  user_id uuid not null,
  primary key (plant_id, team_id, user_id),
  ${refers('team_id', 'teams')},
  ${refers('user_id', 'users')}`,
)}
`;
