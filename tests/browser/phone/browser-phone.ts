import { expect, type Locator, type Page, type Request } from '@playwright/test';
import sharp from 'sharp';
import type { ControlState, Driver, Name, Role } from '../../acceptance/driver.ts';
import { picturesBy } from '../../support/pictures.ts';

const STEP_MS = 10_000;

let shot: Promise<Buffer> | undefined;

/** The web build in one page. With `../../acceptance/steps.ts` it plays a technician. */
export class BrowserPhone implements Driver {
  private readonly underWay = new Set<Request>();

  /** `origin` is needed only where the context has no base URL. */
  constructor(
    readonly page: Page,
    private readonly origin = '',
  ) {
    page.on('request', (request) => {
      if (request.resourceType() === 'fetch') this.underWay.add(request);
    });
    page.on('requestfinished', (request) => this.underWay.delete(request));
    page.on('requestfailed', (request) => this.underWay.delete(request));
  }

  /** An open sheet hides the screen behind it, as it does from a thumb. */
  private get front(): Locator {
    return this.page.locator('body:not(:has([aria-modal])), [aria-modal]').last();
  }

  control(role: Role, name: Name, state: ControlState = {}): Locator {
    return this.front.getByRole(role, { name, exact: true, ...state });
  }

  text(text: Name): Locator {
    return this.front.getByText(text, { exact: true }).filter({ visible: true });
  }

  field(label: string): Locator {
    return this.front
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea'))
      .last();
  }

  async open(path = '/') {
    await this.page.goto(this.origin + path);
  }

  /** Kills the app and starts it again. With no network that needs `installed` first. */
  async reopen() {
    await this.open();
    this.underWay.clear();
  }

  /** Until the service worker holds the app. The context must allow service workers. */
  async installed() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller);
  }

  /** Every record that the app has on disk. */
  storedText() {
    return this.page.evaluate(async () => {
      const result = <T>(request: IDBRequest<T>) =>
        new Promise<T>((done) => (request.onsuccess = () => done(request.result)));
      const database = await result(indexedDB.open('field-repair'));
      return (await result(database.transaction('entries').objectStore('entries').getAll())).join(
        '\n',
      );
    });
  }

  async tap(role: Role, name: Name) {
    await this.control(role, name).click();
  }

  async type(label: string, text: string) {
    await this.field(label).fill(text);
  }

  async attachPhotos(button: string, pictures: number | Buffer[]) {
    const buffers =
      typeof pictures === 'number'
        ? Array<Buffer>(pictures).fill(await (shot ??= picturesBy(sharp).shot(640, 480)))
        : pictures;
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap('button', button),
    ]);
    await chooser.setFiles(
      buffers.map((buffer, n) => ({ name: `${n}.jpg`, mimeType: 'image/jpeg', buffer })),
    );
  }

  async sees(text: Name) {
    await expect(this.text(text).first()).toBeVisible();
  }

  async seesNo(text: Name) {
    await expect(this.text(text)).toHaveCount(0);
  }

  async seesControl(role: Role, name: Name, state?: ControlState) {
    await expect(this.control(role, name, state)).toBeVisible();
  }

  async setOnline(online: boolean) {
    await this.page.context().setOffline(!online);
  }

  async blockSocket() {
    await this.page.routeWebSocket(/./, (socket) => socket.close());
  }

  /** Needs `page.clock.install()` before `open`. The steps are shorter than a request's time-out. */
  async wait(ms: number) {
    for (let left = ms; left > 0; left -= STEP_MS) {
      await expect.poll(() => this.underWay.size, { intervals: [10] }).toBe(0);
      await this.page.clock.runFor(Math.min(left, STEP_MS));
    }
  }

  async eventually(check: () => Promise<void>) {
    await expect(check).toPass({ timeout: 30_000, intervals: [50, 100, 250] });
  }
}
