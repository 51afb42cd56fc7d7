export const alerts = `
alter table notifications add column once_key text, add column is_pushed boolean not null default false;
create unique index on notifications (user_id, once_key) where once_key is not null;

create table watches (
  seq bigint generated always as identity,
  lot_id uuid not null references lots,
  user_id uuid not null references users,
  reminded_round integer not null default 0,
  primary key (lot_id, user_id)
);
create index on watches (user_id, seq);

create table saved_searches (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  filter jsonb not null,
  unique (user_id, filter)
);
create index on saved_searches ((filter ->> 'commodityId'));

-- A device belongs to a session, so signing out silences it.
create table push_devices (
  token text primary key,
  session_id uuid not null unique references sessions on delete cascade,
  locale text not null
);

create table push_tickets (
  id uuid primary key default gen_random_uuid(),
  tokens jsonb not null,
  check_at timestamptz not null
);
create index on push_tickets (check_at);
`;
