export default `
create table photos (
  id uuid primary key,
  store_id uuid not null references stores on delete cascade,
  type text not null check (type in ('display', 'uniform')),
  path text not null,
  caption text not null default '',
  taken_at timestamptz not null,
  created_by uuid references users on delete set null
);
create index on photos (store_id, type, taken_at desc);
`;
