import { HISTORY_ID, LAYER, plantTable, refers } from './plantTable';

// An answer's id is its client id. Its layer and plant date are copies, which keep reports on one index.
export const answers = `
${plantTable(
  'answers',
  `${HISTORY_ID},
  audit_id uuid not null,
  ${LAYER},
  question_id uuid not null,
  question_version integer not null,
  value text not null,
  result text not null check (result in ('pass', 'fail', 'na')),
  is_current boolean not null,
  answered_at timestamptz not null,
  answered_on date not null,
  answered_by uuid not null,
  received_at timestamptz not null,
  finding_id uuid,
  part_number text,
  operator_name text,
  note text,
  photo_ids uuid[] not null,
  fingerprint text not null,
  ${refers('audit_id', 'audits')},
  ${refers('answered_by', 'users')},
  foreign key (plant_id, question_id, question_version) references question_versions`,
)}
create index answers_by_audit on answers (audit_id, plant_id);
create index answers_replaced on answers (plant_id, id) where not is_current;
create index answers_not_applicable on answers (plant_id, audit_id) where is_current and result = 'na';
create index answers_naming_operator on answers (plant_id) where operator_name is not null;
create index answers_by_question on answers (question_id, plant_id, layer, answered_on)
  where is_current and result <> 'na';
`;
