import { ID, plantTable, refers } from './plantTable';

export const notices = `
${plantTable(
  'notices',
  `${ID},
  position bigint generated always as identity,
  user_id uuid not null,
  kind text not null,
  occasion text not null,
  title text not null,
  body text not null,
  finding_id uuid,
  audit_id uuid,
  at timestamptz not null,
  read_at timestamptz,
  mail_pending boolean not null default true,
  unique (plant_id, user_id, kind, occasion),
  ${refers('user_id', 'users')},
  ${refers('finding_id', 'findings')},
  ${refers('audit_id', 'audits')}`,
)}
create index notices_inbox on notices (plant_id, user_id, position);
create index notices_mail_pending on notices (plant_id) where mail_pending;
`;
