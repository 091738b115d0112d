/** SQL for the API's Question, from `question_versions v`. */
export const QUESTION_COLUMNS = `
  v.question_id as id, v.plant_id, v.version, v.text, v.answer_type, v.expected, v.min, v.max, v.unit, v.severity,
  v.alert_team_ids, v.area_ids, v.layers, v.active, v.category, v.guidance, v.reaction_plan, v.allow_na,
  v.always_ask, v.always_ask_until, v.reference`;

/** SQL for each question `q` at its latest version `v`. */
export const LATEST_VERSIONS =
  'questions q join question_versions v on v.question_id = q.id and v.version = q.version';
