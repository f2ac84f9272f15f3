import { format } from 'node:util';
import type { Scene } from '../../acceptance/checks.ts';
import type { Device } from '../device/device.ts';
import { firm } from './firm.ts';
import { Handset } from './handset.ts';
import { NativePhone } from './native-phone.ts';

/** A new phone and technician for each test, which fails if the app logs an error. */
export function freshScene() {
  const scene = { firm } as Scene & { app: NativePhone; handset: Handset; device: Device };
  let errors: jest.SpyInstance;

  beforeEach(async () => {
    errors = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    scene.handset = new Handset();
    scene.device = scene.handset.device;
    scene.app = new NativePhone(scene.handset);
    scene.technician = await firm.hire();
  });

  afterEach(() => {
    const logged = errors.mock.calls.map((call) => format(...call));
    scene.handset.kill();
    scene.device.discard();
    errors.mockRestore();
    expect(logged).toEqual([]);
  });

  return scene;
}
