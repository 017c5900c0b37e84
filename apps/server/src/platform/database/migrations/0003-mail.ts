export default `
create table outbox (
  id uuid primary key default gen_random_uuid(),
  once_key text unique,
  recipient text not null,
  about_user_id uuid references users on delete cascade,
  store_id uuid references stores on delete cascade,
  subject text not null,
  html text not null,
  text text not null,
  sealed boolean not null,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  sent_at timestamptz,
  last_error text
);
create index on outbox (recipient);
`;
