import { onTestFinished, expect } from 'vitest';
import type { Device } from './device.ts';
import type { Fate, Request } from './network.ts';
import { World } from './world.ts';

/** A world for one test, with a technician whose phone shows one new order. */
export async function scene({ prepare = (_device: Device) => {}, settings = {} } = {}) {
  const world = await World.create({ settings });
  onTestFinished(async () => {
    await world.close();
    expect([...world.devices.flatMap(({ errors }) => errors), ...world.server.errors]).toEqual([]);
  });
  const { technician, order, device } = await world.technicianWithOrder(prepare);
  return {
    world,
    technician,
    order,
    device,
    pass: (ms: number) => world.time.pass(ms),
    shown: () => device.session!.orders.getState().byId.get(order.id),
    outbox: () => device.session!.outbox.getState(),
    noticed: () => device.notices.map(({ type }) => type),
    history: async () => (await world.detail(order)).events.map(({ type }) => type),
    sentTo: (ending: string | RegExp) => device.network.sent.filter(({ url }) => url.match(ending)),
    setDuty: (onDuty: boolean) => world.time.until(device.session!.setDuty(onDuty)),
    pings: async () => {
      const range = 'from=2027-01-01T00:00:00Z&to=2028-01-01T00:00:00Z&limit=1000';
      return (await world.dispatch('GET', `/technicians/${technician.id}/trail?${range}`)).pings;
    },
    onBoard: async () =>
      (await world.dispatch('GET', '/board')).technicians.find(({ id }) => id === technician.id),
  };
}

/** For `network.intercept`: the nth request to a matching address meets this fate. */
export function once(address: RegExp, fate: Fate, nth = 1) {
  let seen = 0;
  return ({ url }: Request) => (address.test(url) && ++seen === nth ? fate : undefined);
}
