export const market = `
create extension if not exists pg_trgm;

create table commodities (
  id text primary key,
  name jsonb not null,
  units text[] not null,
  varieties text[] not null,
  size_measure text,
  size_classes_mm integer[] not null,
  shows_ripeness boolean not null,
  report_valid_days integer not null
);

create table grids (
  id uuid primary key default gen_random_uuid(),
  commodity_id text not null references commodities,
  version integer not null,
  grades jsonb not null,
  unique (commodity_id, version)
);
create trigger append_only before update or delete or truncate on grids execute function refuse_change();

create sequence market_order;
create table lots (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  market_seq bigint,
  version integer not null default 1,
  status text not null,
  seller_id uuid not null references users,
  commodity_id text not null references commodities,
  variety text not null,
  ripeness text,
  declared_size_mm integer,
  unit text not null,
  listed_thousandths bigint not null check (listed_thousandths > 0),
  remaining_thousandths bigint not null,
  lat double precision not null,
  lng double precision not null,
  place_label text not null,
  region text,
  pickup_address text not null,
  pickup_from timestamptz not null,
  pickup_to timestamptz not null,
  photo_keys uuid[] not null,
  scale_marks jsonb not null,
  assay_round integer not null default 0,
  assay_started_at timestamptz,
  photo_problems jsonb not null default '[]',
  report_id uuid,
  grade text,
  size_source text,
  report_expires_at timestamptz,
  mode text not null,
  currency text not null,
  price_cents bigint not null check (price_cents > 0),
  min_purchase_thousandths bigint,
  increment_cents bigint,
  ends_at timestamptz not null,
  fee_basis_points integer not null default 0,
  round integer not null default 1,
  bid_count integer not null default 0,
  leader_id uuid references users,
  top_bid_cents bigint,
  leader_maximum_cents bigint,
  search_text text not null default '',
  created_at timestamptz not null,
  constraint never_oversold check (remaining_thousandths between 0 and listed_thousandths),
  constraint graded_before_sale check (market_seq is null or report_id is not null),
  constraint auctions_have_an_increment check ((mode = 'auction') = (increment_cents is not null))
);
create index on lots (seller_id, seq);
create index on lots (market_seq) where status = 'open';
create index on lots (commodity_id, market_seq) where status = 'open';
create index on lots (mode, ends_at) where status = 'open';
create index on lots using gin (search_text gin_trgm_ops) where status = 'open';

create table reports (
  id uuid primary key,
  lot_id uuid not null references lots,
  content jsonb not null
);
create trigger append_only before update or delete or truncate on reports execute function refuse_change();
alter table lots add foreign key (report_id) references reports;

create table status_changes (
  seq bigint generated always as identity primary key,
  subject_id uuid not null,
  status text not null,
  cause text not null,
  actor_id uuid references users,
  at timestamptz not null
);
create index on status_changes (subject_id, seq);
create trigger append_only before update or delete or truncate on status_changes execute function refuse_change();

create table bidders (
  seq bigint generated always as identity,
  lot_id uuid not null references lots,
  round integer not null,
  buyer_id uuid not null references users,
  primary key (lot_id, round, buyer_id)
);

create table bids (
  id uuid not null default gen_random_uuid(),
  lot_id uuid not null,
  round integer not null,
  number integer not null,
  buyer_id uuid not null,
  cents bigint not null check (cents > 0),
  is_automatic boolean not null,
  placed_at timestamptz not null,
  primary key (lot_id, round, number),
  foreign key (lot_id, round, buyer_id) references bidders
);
`;
