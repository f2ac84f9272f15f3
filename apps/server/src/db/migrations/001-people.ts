import type { ColumnTypes } from '../database.ts';

export const people = ({ uuid, time, serialKey, unindexedSerial }: ColumnTypes): string => `
create table company (
  id ${uuid} not null primary key,
  name text not null,
  timezone text not null,
  currency text not null default 'CNY',
  wechat_pay_code text,
  alipay_code text,
  ping_retention_days integer,
  created_at ${time} not null
);

create table console_key (
  id ${uuid} not null primary key,
  company_id ${uuid} not null references company,
  name text not null,
  key_hash text not null unique,
  created_at ${time} not null,
  revoked_at ${time}
);

create table price_item (
  id ${uuid} not null primary key,
  company_id ${uuid} not null references company,
  position integer not null,
  kind text not null check (kind in ('part', 'labour')),
  "desc" text not null,
  unit_price_cents integer not null,
  unique (company_id, position)
);

create table account (
  id text not null primary key,
  phone text unique,
  email text unique,
  password_hash text not null,
  check (phone is not null or email is not null)
);

create table sign_in (
  id ${uuid} not null primary key,
  account_id text not null references account,
  refresh_hash text not null unique,
  created_at ${time} not null,
  expires_at ${time} not null,
  ended_at ${time},
  signed_out boolean not null
);
create index sign_in_by_account on sign_in (account_id);
create index sign_in_by_end on sign_in (ended_at) where ended_at is not null;

create table lockout (
  name_hash text not null primary key,
  failures integer not null,
  last_failure_at ${time} not null
);

create table technician (
  id ${uuid} not null primary key,
  company_id ${uuid} not null references company,
  auth_user_id text not null unique references account,
  display_name text not null,
  phone text,
  email text,
  active boolean not null,
  on_duty boolean not null,
  duty_changed_at ${time},
  version integer not null,
  orders_stamp integer not null,
  created_at ${time} not null,
  unique (company_id, id)
);

create table duty_change (
  id ${serialKey},
  technician_id ${uuid} not null references technician,
  on_duty boolean not null,
  at ${time} not null,
  source text not null check (source in ('technician', 'sign_out', 'dispatch')),
  received_at ${time} not null
);
create index duty_change_by_time on duty_change (technician_id, at, id);

-- Pings are inserted by a join with technician, whose rows are never deleted. A foreign key would
-- repeat that look-up, with a row lock, for every ping.
create table location_ping (
  id ${unindexedSerial},
  technician_id ${uuid} not null,
  lat float8 not null,
  lng float8 not null,
  recorded_at ${time} not null,
  received_at ${time} not null,
  accuracy_m float4 not null,
  battery_pct integer,
  unique (technician_id, recorded_at)
);

create table technician_position (
  technician_id ${uuid} not null primary key references technician,
  lat float8 not null,
  lng float8 not null,
  accuracy_m float4 not null,
  recorded_at ${time} not null
);
`;
