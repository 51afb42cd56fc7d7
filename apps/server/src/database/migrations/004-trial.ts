export const trial = `
create table local_charges (
  id uuid primary key,
  amount_cents bigint not null,
  pix_code text,
  paid_cents bigint,
  paid_at timestamptz,
  failure text
);

create table local_transfers (
  id uuid primary key,
  kind text not null,
  amount_cents bigint not null
);

create table sample_sets (
  name text primary key,
  photo_keys uuid[] not null
);
`;
