import { HISTORY_ID, plantTable, refers } from './plantTable';

export const notices = `
${plantTable(
  'notices',
  `${HISTORY_ID},
  position bigint generated always as identity,
  user_id uuid not null,
  kind text not null,
  occasion text not null,
  title text not null,
  body text not null,
  finding_id uuid,
  audit_id uuid,
  parts jsonb,
  at timestamptz not null,
  read_at timestamptz,
  mail_pending boolean not null default true,
  unique (user_id, plant_id, kind, occasion),
  ${refers('user_id', 'users')},
  ${refers('finding_id', 'findings')},
  ${refers('audit_id', 'audits')}`,
)}
create index notices_inbox on notices (user_id, plant_id, position);
create index notices_mail_pending on notices (plant_id) where mail_pending;
create index notices_unread on notices (user_id, plant_id, position) where read_at is null;
create index notices_due on notices (plant_id, at) where kind = 'due';

${plantTable(
  'reminders',
  `audit_id uuid not null,
  user_id uuid not null,
  primary key (plant_id, audit_id, user_id),
  ${refers('audit_id', 'audits')},
  ${refers('user_id', 'users')}`,
)}

create table devices (
  id text primary key,
  token_hash text not null references sessions on delete cascade,
  registered_at timestamptz not null
);
create index on devices (token_hash);
`;
