import { HISTORY_ID, ID, LAYER, plantTable, refers } from './plantTable';

// An audit is listed under its `person_id`. That is stored, as row-level security uses no index on a coalesce.
export const audits = `
${plantTable(
  'schedules',
  `${ID},
  ${LAYER},
  area_id uuid not null,
  question_count integer not null check (question_count between 1 and 50),
  shift_ids uuid[],
  active boolean not null,
  created_at timestamptz not null,
  unique (plant_id, area_id, layer),
  ${refers('area_id', 'areas')}`,
)}

${plantTable(
  'schedule_assignees',
  `schedule_id uuid not null,
  position integer not null,
  shift_id uuid,
  user_id uuid not null,
  primary key (plant_id, schedule_id, position),
  ${refers('schedule_id', 'schedules')},
  ${refers('shift_id', 'shifts')},
  ${refers('user_id', 'users')}`,
)}

${plantTable(
  'audits',
  `${HISTORY_ID},
  schedule_id uuid not null,
  ${LAYER},
  area_id uuid not null,
  shift_id uuid,
  assignee_id uuid,
  period_key text not null,
  period_start date not null,
  period_end date not null,
  window_start timestamptz not null,
  window_end timestamptz not null check (window_end > window_start),
  status text not null default 'scheduled'
    check (status in ('scheduled', 'in_progress', 'completed', 'missed', 'excused')),
  cancelled_at timestamptz,
  synced_late boolean not null default false,
  started_at timestamptz,
  started_by uuid,
  completed_at timestamptz,
  completed_by uuid,
  question_count integer not null,
  draw_id uuid,
  draw_basis text,
  recency_pending boolean not null default false,
  earlier_issues jsonb not null default '[]',
  excused_at timestamptz,
  excused_by uuid,
  excuse_reason text,
  handed_at timestamptz,
  handed_by uuid,
  handed_from uuid,
  person_id uuid generated always as (coalesce(completed_by, started_by, assignee_id)) stored,
  unique nulls not distinct (schedule_id, plant_id, period_start, shift_id),
  ${refers('schedule_id', 'schedules')},
  ${refers('area_id', 'areas')},
  ${refers('shift_id', 'shifts')},
  ${['assignee_id', 'started_by', 'completed_by', 'excused_by', 'handed_by', 'handed_from'].map((column) => refers(column, 'users')).join()}`,
)}
create index audits_by_window on audits (plant_id, window_end) where window_end is not null;
create index audits_by_period on audits (plant_id, period_start, window_start, id)
  include (layer, period_end, status, synced_late, person_id) where cancelled_at is null;
create index audits_above_l1 on audits (plant_id, layer, period_start) where layer <> 'L1';
create index audits_by_person on audits (person_id, plant_id, period_start);
create index audits_by_area on audits (area_id, plant_id, layer, period_start);
create index audits_unassigned on audits (plant_id, period_start) where assignee_id is null;
create index audits_not_completed on audits (plant_id, status, period_start) where status <> 'completed';
create index audits_recency_pending on audits (plant_id) where recency_pending;

${plantTable(
  'draws',
  `${HISTORY_ID},
  audit_id uuid not null,
  position bigint generated always as identity,
  question_ids uuid[] not null,
  versions integer[] not null,
  ${refers('audit_id', 'audits')}`,
)}
create index draws_by_audit on draws (audit_id, plant_id);
alter table audits add ${refers('draw_id', 'draws')};

${plantTable(
  'question_recency',
  `area_id uuid not null,
  ${LAYER},
  question_id uuid not null,
  answered_at timestamptz not null,
  primary key (plant_id, area_id, layer, question_id),
  ${refers('area_id', 'areas')},
  ${refers('question_id', 'questions')}`,
)}
`;
