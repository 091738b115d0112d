import { HISTORY_ID, IN_PLANT, LAYER, plantTable, refers, SEVERITY } from './plantTable';

export const findings = `
${plantTable('finding_numbers', `last_number integer not null, primary key (plant_id), ${IN_PLANT}`)}

${plantTable(
  'findings',
  `${HISTORY_ID},
  number integer not null,
  audit_id uuid not null,
  answer_id uuid not null,
  question_id uuid not null,
  question_version integer not null,
  area_id uuid not null,
  ${LAYER},
  ${SEVERITY},
  owner_id uuid not null,
  due_date date not null,
  status text not null check (status in ('open', 'contained', 'closed')),
  opened_at timestamptz not null,
  opened_on date not null,
  contained_at timestamptz,
  closed_at timestamptz,
  closed_on date,
  cause text,
  after_photo_id uuid,
  recheck_count integer,
  recheck_pending boolean not null default false,
  recheck_settled_on date,
  unique (number, plant_id),
  ${refers('audit_id', 'audits')},
  ${refers('answer_id', 'answers')},
  ${refers('area_id', 'areas')},
  ${refers('owner_id', 'users')},
  foreign key (plant_id, question_id, question_version) references question_versions`,
)}
create index findings_by_audit on findings (audit_id, plant_id);
create index findings_by_date on findings (plant_id, opened_on, number) where opened_on is not null;
create index findings_by_due_date on findings (plant_id, due_date, number) where due_date is not null;
create index findings_above_l1 on findings (plant_id, layer, opened_on, number) where layer <> 'L1';
create index findings_by_owner on findings (owner_id, plant_id, opened_on, number);
create index findings_by_area on findings (area_id, plant_id, opened_on, number);
create index findings_by_question on findings (question_id, plant_id, area_id, opened_on);
create index findings_unclosed on findings (plant_id, due_date, number) where status <> 'closed';
create index findings_unclosed_by_area on findings (area_id, plant_id) where status <> 'closed';
create index findings_rechecked on findings (plant_id, closed_on) where recheck_count > 0;
create index findings_recheck_pending on findings (plant_id) where recheck_pending;
alter table answers add ${refers('finding_id', 'findings')} deferrable initially deferred;

${plantTable(
  'finding_events',
  `${HISTORY_ID},
  finding_id uuid not null,
  position bigint generated always as identity,
  kind text not null check (kind in ('opened', 'moved', 'owner', 'due_date', 'corrected')),
  "from" text,
  "to" text not null,
  old_value text,
  new_value text,
  note text not null,
  by_user_id uuid not null,
  at timestamptz not null,
  ${refers('finding_id', 'findings')},
  ${refers('by_user_id', 'users')}`,
)}
create index finding_events_by_finding on finding_events (finding_id, plant_id);
`;
