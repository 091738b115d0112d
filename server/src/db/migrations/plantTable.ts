// Released migrations are built from this text, so it must not change.

/** After a commit the setting reads as an empty string, not as null. */
export const CURRENT_PLANT = `nullif(current_setting('tierwalk.plant_id', true), '')::uuid`;

export function guard(table: string, visible = `plant_id = ${CURRENT_PLANT}`): string {
  return `
    alter table ${table} enable row level security;
    create policy own_plant on ${table} using (${visible});`;
}

/** A table whose rows belong to one plant. Its keys, primary and foreign, all start with `plant_id`. */
export function plantTable(table: string, definition: string): string {
  return `
    create table ${table} (plant_id uuid not null default ${CURRENT_PLANT}, ${definition});
    ${guard(table)}`;
}

export const ID = 'id uuid not null default gen_random_uuid(), primary key (plant_id, id)';
/**
 * For a table that grows for ever. Its indexes start with their own key, or else are partial, so that none serves a
 * query on `plant_id` alone. For a new plant that would look the cheapest way to find one row, and PostgreSQL would keep
 * the plan for plants with years of rows.
 */
export const HISTORY_ID = 'id uuid not null default gen_random_uuid(), primary key (id, plant_id)';
export const LAYER = `layer text not null check (layer in ('L1', 'L2', 'L3'))`;
export const SEVERITY = `severity text not null check (severity in ('low', 'medium', 'high', 'critical'))`;
export const IN_PLANT = 'foreign key (plant_id) references plants';

export function refers(column: string, table: string): string {
  return `foreign key (plant_id, ${column}) references ${table} (plant_id, id)`;
}
