import assert from 'node:assert/strict';
import type { OrderDetail, OrderStatus } from '@field-repair/core';
import type { Firm, Hired } from '../support/firm.ts';
import type { Driver } from './driver.ts';

type Account = Pick<Hired, 'account' | 'password'>;

export async function submitSignIn(app: Driver, { account, password }: Account) {
  await app.type('Phone or e-mail', account);
  await app.type('Password', password);
  await app.tap('button', 'Sign in');
}

/** From a closed app to Orders, through the first run's location consent. */
export async function signIn(app: Driver, technician: Account) {
  await app.open();
  await submitSignIn(app, technician);
  await app.tap('button', 'Allow while using');
  await app.seesControl('tab', /^Pending/);
}

export async function setDuty(app: Driver, on: boolean) {
  await app.tap('switch', 'On duty');
  await app.seesControl('switch', 'On duty', { checked: on });
}

const TABS: Partial<Record<OrderStatus, RegExp>> = {
  assigned: /^Pending/,
  accepted: /^Active/,
  in_progress: /^Active/,
};

export async function openOrder(app: Driver, order: { number: string; status: OrderStatus }) {
  await app.tap('tab', TABS[order.status] ?? /^Done/);
  await app.tap('button', new RegExp(order.number));
  await app.seesControl('heading', order.number);
}

export async function accept(app: Driver, estimate = /^2 h/) {
  await app.tap('button', 'Accept');
  await app.tap('button', estimate);
  await app.seesControl('button', 'Start work');
}

export async function typeLine(app: Driver, desc: string, qty: string, price: string) {
  await app.tap('button', 'Add item');
  await app.type('Description', desc);
  await app.type('Quantity', qty);
  await app.type('Unit price', price);
}

export async function addPhotos(app: Driver, count: number) {
  await app.attachPhotos('Add photos', count);
  await app.seesControl('button', `View photo ${count}`);
}

/** What the server holds, once the order has reached that status there. */
export async function stored(
  { app, firm }: { app: Driver; firm: Firm },
  order: { id: string },
  status: OrderStatus,
): Promise<OrderDetail> {
  await app.eventually(async () => assert.equal((await firm.detail(order)).order.status, status));
  return firm.detail(order);
}

export const eventTypes = ({ events }: OrderDetail) => events.map(({ type }) => type);
