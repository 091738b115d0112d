import { ID, IN_PLANT, plantTable } from './plantTable';

export const payments = `
${plantTable(
  'payments',
  `${ID},
  position bigint generated always as identity,
  plan text not null check (plan in ('monthly', 'yearly')),
  amount_minor bigint not null check (amount_minor >= 0),
  currency text not null,
  method text not null check (method in ('card', 'invoice')),
  provider_ref text not null,
  status text not null default 'pending' check (status in ('pending', 'paid', 'failed')),
  at timestamptz not null,
  look_up_at timestamptz,
  paid_at timestamptz,
  period_start timestamptz,
  period_end timestamptz,
  check (num_nulls(paid_at, period_start, period_end) = case when status = 'paid' then 0 else 3 end),
  ${IN_PLANT}`,
)}
create unique index payments_by_id on payments (id);
create unique index payments_by_invoice on payments (plant_id, lower(provider_ref)) where method = 'invoice';
create index payments_to_look_up on payments (look_up_at) where look_up_at is not null;
`;
