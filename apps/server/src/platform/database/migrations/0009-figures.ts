export default `
create table day_stats (
  store_id uuid not null references stores on delete cascade,
  date date not null,
  sales_total bigint,
  usual_sales bigint,
  waste_value bigint,
  leftover_cost bigint,
  missed_sales_estimate bigint,
  estimated boolean not null default false,
  sold_out jsonb not null default '[]',
  closed_check text not null default 'none'
    check (closed_check in ('none', 'asked', 'closed', 'partial', 'open')),
  primary key (store_id, date)
);

create table product_days (
  store_id uuid not null references stores on delete cascade,
  date date not null,
  product_id uuid not null,
  sold real not null check (sold >= 0),
  by_till boolean not null default true,
  sold_out boolean not null default false,
  sold_out_minute smallint,
  made integer,
  discarded integer,
  kept integer,
  trade_passed real,
  waste_value bigint,
  leftover_cost bigint,
  missed_sales_estimate bigint,
  primary key (store_id, date, product_id)
);
`;
