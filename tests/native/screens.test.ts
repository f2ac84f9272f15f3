import { addPhotos, openOrder, setDuty, signIn, stored, typeLine } from '../acceptance/steps.ts';
import { picturesBy, UPRIGHT } from '../support/pictures.ts';
import { os, type Device } from './device/device.ts';
import { tapNotification } from './device/notifications.ts';
import { pickerResult } from './device/photos.ts';
import { eventually, outside } from './harness/outside.ts';
import { freshScene } from './harness/scene.ts';

const MINUTE = 60_000;
const LOCATION_OFF = "Location off – dispatch can't see you";
const pictures = picturesBy(outside.sharp);
const scene = freshScene();

/** Leaves for the system's settings, changes them, and comes back. */
function changeSettings(change: Partial<Device['location']>) {
  scene.device.setAppState('background');
  Object.assign(scene.device.location, change);
  scene.device.setAppState('active');
}

async function openSettlement() {
  const { app, firm, technician } = scene;
  const order = await firm.orderAt('in_progress', technician);
  await signIn(app, technician);
  await openOrder(app, order);
  await app.tap('button', 'Settle');
  return order;
}

test('each thing that hides the technician has its banner, and a button that fixes it', async () => {
  const { app, device, firm, handset, technician } = scene;
  const pingCount = async () => (await firm.pings(technician)).length;
  device.location.answer = 'denied';
  await signIn(app, technician);
  await setDuty(app, true);
  await app.sees(LOCATION_OFF);
  await app.tap('button', 'Open settings');
  expect(device.opened.pop()).toBe('app-settings:');

  changeSettings({ granted: 'while_using', precise: false });
  await app.sees(/^Location is only approximate/);
  await app.wait(MINUTE);
  expect(await pingCount()).toBe(0);

  changeSettings({ precise: true });
  await app.sees('Location is shared only while the app is open');
  await app.wait(15_000);
  await eventually(async () => expect(await pingCount()).toBe(1));
  device.setAppState('background');
  await handset.wait(2 * MINUTE);
  expect([device.location.task, await pingCount()]).toEqual([null, 1]);
  device.setAppState('active');

  device.location.answer = 'always';
  await app.tap('button', 'Allow always');
  await app.seesNo('Location is shared only while the app is open');
  await eventually(() => expect(device.location.task).not.toBeNull());

  changeSettings({ servicesOn: false });
  await app.sees('Location is switched off for the whole phone.');
  await app.tap('button', 'Open settings');
  expect(device.opened.pop()).toMatch(os === 'ios' ? 'app-settings:' : 'LOCATION_SOURCE_SETTINGS');

  changeSettings({ servicesOn: true });
  await app.seesNo(LOCATION_OFF);
  changeSettings({ granted: 'denied' });
  await app.sees(LOCATION_OFF);
  await eventually(() => expect(device.location.task).toBeNull());
});

test('with 7 photos attached and 5 more from a gallery that ignores the limit, 9 are kept', async () => {
  const { app, device } = scene;
  const order = await openSettlement();
  await addPhotos(app, 7);
  await app.attachPhotos('Add photos', 5);
  await app.seesControl('button', 'View photo 9');
  await app.sees('Maximum 9 photos');
  expect(device.picker.opened.map(({ selectionLimit }) => selectionLimit)).toEqual([9, 2]);

  await typeLine(app, '清洗', '1', '80');
  await app.tap('radio', 'Cash');
  await app.tap('button', 'Submit');
  expect((await stored(scene, order, 'settled')).settlement?.photos).toHaveLength(9);
});

test('killed while the camera is open, the draft comes back whole', async () => {
  const { app, device, firm, handset } = scene;
  const order = await openSettlement();
  await typeLine(app, '启动电容', '2', '50');
  await app.tap('radio', 'Cash');
  await addPhotos(app, 1);
  await app.type('Notes', '压缩机正常');
  device.picker.staysOpen = true;
  await app.tap('button', 'Take photo');
  await eventually(() => expect(device.picker.opened).toHaveLength(2));
  await handset.settle();
  handset.kill();
  device.picker.pending = await pickerResult(device, [await pictures.shot(600, 800, 6)]);

  await app.open();
  // Android hands over the shot, and the app returns to its form. On iOS the camera died with it.
  if (os === 'ios') {
    await openOrder(app, order);
    await app.tap('button', 'Settle');
  }
  const count = os === 'android' ? 2 : 1;
  await app.seesControl('button', `View photo ${count}`);
  await app.tap('button', 'Submit');

  expect((await stored(scene, order, 'settled')).settlement).toMatchObject({
    items: [{ desc: '启动电容', qty: 2, unit_price_cents: 5000 }],
    payment_method: 'cash',
    notes: '压缩机正常',
    photos: Array(count).fill({}),
  });
  const last = await firm.console('GET', `/orders/${order.id}/settlement/photos/${count}`);
  expect(await pictures.inspect(last)).toMatchObject({ corners: UPRIGHT, hasExif: false });
});

test('a notification opens its order from a closed app, in Chinese, with the pin on the map', async () => {
  const { app, device, firm, handset, technician } = scene;
  await signIn(app, technician);
  await setDuty(app, true);
  await eventually(() => expect(device.location.task).not.toBeNull());
  handset.kill();

  device.language = 'zh-Hans-CN';
  const order = await firm.assign(technician);
  handset.launchWithNoScreen();
  await handset.wait(MINUTE);
  const { shown } = device.notifications;
  await eventually(() => expect(shown[0].content.title).toContain('新工单'));
  handset.kill();

  tapNotification(device, shown[0]);
  await app.open();
  await app.seesControl('heading', order.number);
  await app.seesControl('button', '接单');

  const { screen } = handset.ui;
  const layout = { width: 360, height: 160 };
  (await app.control('group' as never, /./)).props.onLayout({ nativeEvent: { layout } });
  const camera = await eventually(() => screen.UNSAFE_getByType('Camera' as never));
  expect(camera.props.center).toEqual([order.lng, order.lat]);

  screen.UNSAFE_getByType('Map' as never).props.onDidFailLoadingMap();
  await eventually(() => screen.getAllByText(/区$/, { includeHiddenElements: true }));
  expect(screen.UNSAFE_queryByType('Map' as never)).toBeNull();
});
