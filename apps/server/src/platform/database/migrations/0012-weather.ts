export default `
create table weather_days (
  store_id uuid not null references stores on delete cascade,
  date date not null,
  temperature double precision not null check (temperature between -90 and 60),
  rain double precision not null check (rain >= 0),
  credit text not null,
  primary key (store_id, date)
);

create table weather_checks (
  store_id uuid primary key references stores on delete cascade,
  next_at timestamptz not null,
  last_modified text
);
`;
