import sharp from 'sharp';
import type { Scene } from '../../acceptance/checks.ts';
import { openOrder, signIn, stored, typeLine } from '../../acceptance/steps.ts';
import { picturesBy, UPRIGHT } from '../../support/pictures.ts';
import type { BrowserPhone } from '../phone/browser-phone.ts';
import { expect, test } from '../phone/fixtures.ts';

const pictures = picturesBy(sharp);

/** Settles an order with these files, and describes the photos that the server then holds. */
async function settleWith(
  scene: Scene & { app: BrowserPhone },
  files: Buffer[],
  before?: () => Promise<void>,
) {
  const { app, firm, technician } = scene;
  const order = await firm.orderAt('in_progress', technician);
  await signIn(app, technician);
  await openOrder(app, order);
  await app.tap('button', 'Settle');
  await app.attachPhotos('Add photos', files);
  await typeLine(app, '清洗', '1', '80');
  await app.tap('radio', 'Cash');
  await before?.();
  await app.tap('button', 'Submit');

  const { settlement } = await stored(scene, order, 'settled');
  const described = settlement!.photos.map(async (_photo, index) => {
    const bytes = await firm.console('GET', `/orders/${order.id}/settlement/photos/${index + 1}`);
    const { format, hasExif, ...seen } = await pictures.inspect(bytes);
    expect({ format, hasExif }).toEqual({ format: 'jpeg', hasExif: false });
    expect(bytes.length).toBeLessThanOrEqual(1_000_000);
    return seen;
  });
  return Promise.all(described);
}

test('a sideways portrait, a transparent PNG and 48 megapixels arrive upright, inside the limits', async ({
  scene,
}) => {
  const files = await Promise.all([
    pictures.shot(3000, 4000, 6),
    pictures.screenshot(1080, 2400),
    Buffer.from('no picture'),
    pictures.shot(8000, 6000),
    pictures.noise(1600),
  ]);
  const told = () => scene.app.sees(/^One picture could not be read/);

  expect(await settleWith(scene, files, told)).toEqual([
    { width: 1200, height: 1600, corners: UPRIGHT },
    { width: 720, height: 1600, corners: ['red', 'green', 'blue', 'white'] },
    { width: 1600, height: 1200, corners: UPRIGHT },
    expect.anything(),
  ]);
});

test('all eight EXIF orientations arrive upright, and a small photo is not enlarged', async ({
  scene,
}) => {
  const files = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map((n) => pictures.shot(600, 400, n)));
  const upright = { width: 600, height: 400, corners: UPRIGHT };
  expect(await settleWith(scene, files)).toEqual(Array(8).fill(upright));
});
