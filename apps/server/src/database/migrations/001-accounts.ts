export const accounts = `
create table exchange_state (
  only_row boolean primary key default true check (only_row),
  clock_offset_ms bigint not null default 0,
  alive_at timestamptz not null default now(),
  has_demo_history boolean not null default false
);
insert into exchange_state default values;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id text not null unique,
  name text,
  trading_name text,
  tax_id text,
  roles text[] not null default '{}',
  kyc_status text not null default 'none',
  kyc_note text,
  bank_account jsonb,
  country text not null default 'BR',
  suspended_until timestamptz,
  is_sample boolean not null default false,
  created_at timestamptz not null,
  check (kyc_status <> 'approved' or (name, trading_name, tax_id, bank_account) is not null)
);
create unique index one_approved_account_per_tax_id on users (tax_id) where kyc_status = 'approved';

create table sign_in_codes (
  seq bigint generated always as identity primary key,
  contact text not null,
  address text not null,
  code_digest text not null,
  tries_left integer not null,
  created_at timestamptz not null
);
create index on sign_in_codes (contact, created_at);
create index on sign_in_codes (address, created_at);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  created_at timestamptz not null
);
create index on sessions (user_id);

create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  fingerprint text not null,
  answer text,
  created_at timestamptz not null,
  primary key (user_id, key)
);

create table audit_log (
  seq bigint generated always as identity primary key,
  actor_id uuid references users,
  action text not null,
  subject_id uuid not null,
  at timestamptz not null
);
create trigger append_only before update or delete or truncate on audit_log execute function refuse_change();

create table media (
  key uuid primary key,
  owner_id uuid references users,
  purpose text not null,
  sha256 text not null,
  width_px integer not null,
  height_px integer not null,
  focal_length_mm double precision,
  hash_bands integer[] not null,
  miniature bytea not null,
  is_published boolean not null,
  first_lot_id uuid,
  first_used_at timestamptz,
  created_at timestamptz not null,
  unique nulls not distinct (owner_id, purpose, sha256)
);
create index on media (owner_id, created_at);
create index on media using gin (hash_bands) where first_used_at is not null;

create table kyc_submissions (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  id_photo_key uuid not null references media,
  status text not null,
  submitted_at timestamptz not null
);
create unique index on kyc_submissions (user_id) where status = 'pending';
create index on kyc_submissions (seq) where status = 'pending';

create table notifications (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users,
  notice jsonb not null,
  is_read boolean not null default false,
  created_at timestamptz not null
);
create index on notifications (user_id, seq);
`;
