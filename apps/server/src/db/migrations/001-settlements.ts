import type { ColumnTypes } from '../database.ts';

export function settlements({ uuid, time, json }: ColumnTypes): string {
  const bill = `
    id ${uuid} not null primary key,
    order_id ${uuid} not null references work_order,
    technician_id ${uuid} not null references technician,
    items ${json} not null,
    total_cents bigint not null check (total_cents >= 0),
    payment_method text not null check (payment_method in ('cash', 'transfer', 'card', 'unpaid')),
    payment_channel text,
    notes text not null,
    signature ${json},
    needs_follow_up boolean not null,
    created_at ${time} not null,
    received_at ${time} not null`;
  const photo = `
    storage_path text not null,
    width integer not null,
    height integer not null,
    bytes integer not null`;
  const photoOf = (table: string): string => `
    id ${uuid} not null primary key,
    settlement_id ${uuid} not null references ${table},
    position integer not null,
    ${photo},
    unique (settlement_id, position)`;

  return `
create table staged_photo (
  order_id ${uuid} not null references work_order,
  technician_id ${uuid} not null references technician,
  id ${uuid} not null,
  ${photo},
  created_at ${time} not null,
  primary key (order_id, technician_id, id)
);

create table settlement (${bill}, unique (order_id));
create index settlement_own_latest on settlement (technician_id, created_at);
create table settlement_photo (${photoOf('settlement')});

create table settlement_correction (
  order_id ${uuid} not null references settlement (order_id),
  version integer not null,
  total_cents bigint not null check (total_cents >= 0),
  reason text not null,
  created_at ${time} not null,
  primary key (order_id, version)
);

create table settlement_collection (
  order_id ${uuid} not null primary key references settlement (order_id),
  payment_method text not null check (payment_method in ('cash', 'transfer', 'card')),
  payment_channel text,
  technician_id ${uuid} references technician,
  created_at ${time} not null
);

create table unapplied_settlement (
  ${bill},
  company_id ${uuid} not null references company,
  state text not null check (state in ('waiting', 'applied', 'dismissed'))
);
create index unapplied_by_state on unapplied_settlement (company_id, state, received_at);
create table unapplied_photo (${photoOf('unapplied_settlement')});
`;
}
