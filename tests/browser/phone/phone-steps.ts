import type { Scene } from '../../acceptance/checks.ts';
import { addPhotos, openOrder, signIn, typeLine } from '../../acceptance/steps.ts';
import type { Firm } from '../../support/firm.ts';
import type { BrowserPhone } from './browser-phone.ts';

export const PAYMENT_CODES = {
  wechat_pay_code: 'wxp://f2f0example-code-of-the-firm',
  alipay_code: 'https://qr.alipay.com/example-code',
};

/** A price list and both payment codes. Use it on a firm that no other test shares. */
export async function setUpFirm(firm: Firm) {
  await firm.console('PATCH', '/company', PAYMENT_CODES);
  const prices = { 上门费: 3000, 启动电容: 8500, 空调加氟: 18_000, 排水泵: 16_000, 温控器: 12_000 };
  for (const [desc, unit_price_cents] of Object.entries(prices)) {
    await firm.console('POST', '/price-items', { kind: 'part', desc, unit_price_cents });
  }
}

/** In fractions of the pad's width and height. */
const STROKES = [
  [0.14, 0.36, 0.4, 0.33],
  [0.28, 0.18, 0.27, 0.48, 0.27, 0.74],
  [0.27, 0.37, 0.21, 0.52, 0.12, 0.62],
  [0.28, 0.38, 0.35, 0.52, 0.44, 0.58],
  [0.5, 0.6, 0.57, 0.36, 0.62, 0.3, 0.62, 0.44, 0.58, 0.64, 0.68, 0.46, 0.72, 0.62, 0.88, 0.5],
];

/** Draws five strokes on the open signature pad. */
export async function sign(app: BrowserPhone) {
  const pad = (await app.control('group', 'Sign here').boundingBox())!;
  const { mouse } = app.page;
  for (const stroke of STROKES) {
    for (let i = 0; i < stroke.length; i += 2) {
      await mouse.move(pad.x + stroke[i] * pad.width, pad.y + stroke[i + 1] * pad.height);
      if (i === 0) await mouse.down();
    }
    await mouse.up();
  }
}

/** Signs in, and opens the form of a new order that is in progress. */
export async function openSettlement({ app, firm, technician }: Scene) {
  const order = await firm.orderAt('in_progress', technician);
  await signIn(app, technician);
  await openOrder(app, order);
  await app.tap('button', 'Settle');
  return order;
}

/** One line of 120.00, paid in cash. */
export async function fillBill(app: BrowserPhone, photos = 1) {
  await typeLine(app, '检修', '1', '120');
  await app.tap('radio', 'Cash');
  await addPhotos(app, photos);
}

export async function signOut(app: BrowserPhone) {
  await app.tap('tab', 'Profile');
  await app.tap('button', 'Sign out');
  await app.tap('button', 'Go off duty and sign out');
  await app.seesControl('button', 'Sign in');
}

/** From now on, a screen that draws an amount of money crashes. */
export function breakDrawing(app: BrowserPhone) {
  return app.page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw new Error('A fault in drawing');
      },
    });
  });
}
