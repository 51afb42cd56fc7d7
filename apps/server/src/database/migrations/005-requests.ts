export const requests = `
create table requests (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  version integer not null default 1,
  status text not null,
  buyer_id uuid not null references users,
  commodity_id text not null references commodities,
  min_grade text not null,
  unit text not null,
  asked_thousandths bigint not null check (asked_thousandths > 0),
  remaining_thousandths bigint not null,
  ceiling_cents bigint not null check (ceiling_cents > 0),
  currency text not null,
  lat double precision not null,
  lng double precision not null,
  place_label text not null,
  delivery_address text not null,
  allows_several_awards boolean not null,
  ends_at timestamptz not null,
  has_ended boolean not null default false,
  lowest_cents bigint,
  offer_count integer not null default 0,
  awarded_offer_id uuid,
  created_at timestamptz not null,
  constraint never_overfilled check (remaining_thousandths between 0 and asked_thousandths)
);
create index on requests (buyer_id, seq);
create index on requests (seq) where status = 'open';
create index on requests (ends_at) where status = 'open';

create table offers (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  request_id uuid not null references requests,
  seller_id uuid not null references users,
  lot_id uuid not null references lots,
  status text not null,
  quantity_thousandths bigint not null check (quantity_thousandths > 0),
  stock_thousandths bigint not null check (stock_thousandths > 0),
  price_cents bigint not null check (price_cents > 0),
  transit_hours integer not null,
  fee_basis_points integer not null,
  trade_id uuid unique references trades,
  placed_at timestamptz not null
);
create unique index one_active_offer_per_lot on offers (request_id, lot_id) where status = 'active';
create index on offers (request_id);
create index on offers (seller_id, request_id);

alter table trades add column request_id uuid references requests;
`;
