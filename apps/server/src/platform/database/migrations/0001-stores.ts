export default `
create table stores (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  timezone text not null,
  lat double precision not null check (lat between -90 and 90),
  lon double precision not null check (lon between -180 and 180),
  plan text not null check (plan in ('basic', 'plus')),
  currency text not null,
  country text not null,
  region text,
  sheet_time time not null default '03:00',
  stance text not null default 'balanced'
    check (stance in ('less-waste', 'balanced', 'fewer-sell-outs')),
  hours_confirmed_at timestamptz,
  menu_confirmed_at timestamptz,
  checklist_hidden boolean not null default false,
  created_at timestamptz not null
);

create table store_changes (
  id bigint generated always as identity primary key,
  store_id uuid not null references stores on delete cascade,
  since date
);
create index on store_changes (store_id);
`;
