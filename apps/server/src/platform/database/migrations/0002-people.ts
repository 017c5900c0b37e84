export default `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz not null,
  unique (id, email)
);

create table user_prefs (
  auth_user_id uuid primary key references users on delete cascade,
  email_sheet boolean not null default false,
  biometric_lock boolean not null default false,
  last_store_id uuid references stores on delete set null
);

create table staff_members (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores on delete cascade,
  name text not null,
  email text,
  role text not null check (role in ('owner', 'manager', 'crew')),
  status text not null default 'active' check (status in ('active', 'removed')),
  auth_user_id uuid,
  created_at timestamptz not null,
  constraint one_email_a_store unique (email, store_id),
  foreign key (auth_user_id, email) references users (id, email),
  check (email is not null or (auth_user_id is null and (role = 'crew' or status = 'removed')))
);
create index on staff_members (store_id);
create index on staff_members (auth_user_id);

create function keep_an_owner() returns trigger language plpgsql as $$
begin
  -- The lock puts two owners who act at once in order. A store that is being erased is not found.
  perform from stores where id = old.store_id for no key update;
  if found and not exists (
    select from staff_members where store_id = old.store_id and role = 'owner' and status = 'active'
  ) then
    raise check_violation using constraint = 'keep_an_owner', message = 'a store needs an owner';
  end if;
  return null;
end $$;
create trigger keep_an_owner after update of role, status or delete on staff_members
  for each row when (old.role = 'owner' and old.status = 'active') execute function keep_an_owner();

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_attempts (
  email text primary key,
  code_hash text,
  code_sent_at timestamptz,
  wrong_codes integer not null default 0,
  locked_until timestamptz,
  stranger_wrong_codes integer not null default 0,
  stranger_cap_ends_at timestamptz,
  touched_at timestamptz not null
);

create table support_messages (
  id uuid primary key default gen_random_uuid(),
  auth_user_id uuid not null references users on delete cascade,
  body text not null,
  receipt_no text not null unique,
  sent_at timestamptz not null,
  reply text,
  replied_at timestamptz,
  check ((reply is null) = (replied_at is null))
);
create index on support_messages (auth_user_id);
`;
