import { ID, IN_PLANT, plantTable, refers, SEVERITY } from './plantTable';

export const questions = `
${plantTable('questions', `${ID}, version integer not null, position bigint generated always as identity, ${IN_PLANT}`)}

${plantTable(
  'question_versions',
  `question_id uuid not null,
  version integer not null,
  text text not null,
  answer_type text not null check (answer_type in ('yes_no', 'pass_fail', 'number')),
  expected text check (expected in ('yes', 'no', 'pass', 'fail')),
  min numeric,
  max numeric,
  unit text,
  ${SEVERITY},
  alert_team_ids uuid[] not null,
  area_ids uuid[] not null,
  layers text[] not null,
  active boolean not null,
  category text,
  guidance text,
  reaction_plan text,
  allow_na boolean not null,
  always_ask boolean not null,
  always_ask_until date,
  reference text,
  created_at timestamptz not null,
  created_by uuid not null,
  primary key (plant_id, question_id, version),
  ${refers('question_id', 'questions')},
  ${refers('created_by', 'users')}`,
)}
`;
