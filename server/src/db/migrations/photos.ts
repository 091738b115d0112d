import { ID, plantTable, refers } from './plantTable';

// An answer may name a photo that arrives later, so `answer_photos` has no key to `photos`.
// It is the index of `answers.photo_ids`: under row-level security, PostgreSQL uses no index on an array.
export const photos = `
${plantTable(
  'photos',
  `${ID},
  blob_key text not null,
  digest text not null,
  width integer not null,
  height integer not null,
  taken_at timestamptz not null,
  received_at timestamptz not null,
  uploaded_by uuid not null,
  ${refers('uploaded_by', 'users')}`,
)}

${plantTable(
  'answer_photos',
  `photo_id uuid not null,
  answer_id uuid not null,
  primary key (plant_id, photo_id, answer_id),
  ${refers('answer_id', 'answers')}`,
)}

create function list_answer_photos() returns trigger language plpgsql as $$
begin
  insert into answer_photos (plant_id, photo_id, answer_id) select new.plant_id, unnest(new.photo_ids), new.id;
  return null;
end $$;
create trigger list_photos after insert on answers
  for each row when (cardinality(new.photo_ids) > 0) execute function list_answer_photos();

create index findings_by_after_photo on findings (plant_id, after_photo_id) where after_photo_id is not null;
`;
