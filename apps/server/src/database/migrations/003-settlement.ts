export const settlement = `
create table trades (
  id uuid primary key,
  seq bigint generated always as identity (start with 1001),
  lot_id uuid not null references lots,
  lot_round integer,
  buyer_id uuid not null references users,
  seller_id uuid not null references users,
  status text not null,
  stock_thousandths bigint not null check (stock_thousandths > 0),
  total_cents bigint not null check (total_cents > 0),
  currency text not null,
  contract text not null,
  contract_hash text not null,
  photo_key uuid not null references media,
  payment_ref text,
  pay_by timestamptz not null,
  release_at timestamptz,
  remind_at timestamptz,
  defaulted_at timestamptz,
  created_at timestamptz not null,
  check (buyer_id <> seller_id),
  constraint one_trade_per_auction_round unique (lot_id, lot_round),
  constraint hash_matches_contract check (contract_hash = encode(sha256(convert_to(contract, 'UTF8')), 'hex'))
);
create index on trades (buyer_id, seq);
create index on trades (seller_id, seq);
create index on trades (buyer_id) where status = 'awaiting_payment' or defaulted_at is not null;
create index on trades (pay_by) where status = 'awaiting_payment';
create index on trades (release_at) where status = 'in_transit';
create index on trades (remind_at) where remind_at is not null;
create trigger contract_is_fixed before update of contract, contract_hash or delete or truncate on trades
  execute function refuse_change();

create table payments (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  trade_id uuid not null references trades,
  method text not null,
  status text not null,
  amount_cents bigint not null check (amount_cents > 0),
  currency text not null,
  pix_code text,
  failure text,
  poll_at timestamptz,
  created_at timestamptz not null
);
create index on payments (trade_id, seq);
create index on payments (poll_at) where poll_at is not null;
create unique index one_payment_fills_an_escrow on payments (trade_id) where status = 'paid';

create table transfers (
  id uuid primary key default gen_random_uuid(),
  trade_id uuid not null references trades,
  kind text not null,
  payment_id uuid not null references payments,
  amount_cents bigint not null check (amount_cents > 0),
  currency text not null,
  attempts integer not null default 0,
  retry_at timestamptz,
  confirmed_at timestamptz,
  created_at timestamptz not null,
  unique (payment_id, kind)
);
create index on transfers (retry_at) where retry_at is not null;

-- Each entry moves an amount from one of a trade's accounts to another, so the ledger cannot fail to balance.
create table ledger_entries (
  seq bigint generated always as identity primary key,
  trade_id uuid not null references trades,
  cause_id uuid not null,
  from_account text not null,
  to_account text not null check (to_account <> from_account),
  amount_cents bigint not null check (amount_cents > 0),
  currency text not null,
  at timestamptz not null,
  constraint posted_once unique (trade_id, cause_id, from_account, to_account)
);
create trigger append_only before update or delete or truncate on ledger_entries execute function refuse_change();
`;
