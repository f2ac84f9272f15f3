import type { ControlState, Driver, Name, Role } from '../../acceptance/driver.ts';
import { picturesBy } from '../../support/pictures.ts';
import type { Handset } from './handset.ts';
import { eventually, outside } from './outside.ts';

let shot: Promise<Buffer> | undefined;

/** The native screens under Testing Library. With `../../acceptance/steps.ts` it plays a technician. */
export class NativePhone implements Driver {
  private socketBlocked = false;

  constructor(private readonly handset: Handset) {}

  /** An open sheet hides the screen behind it, as it does from a thumb. */
  get front() {
    const { screen, within } = this.handset.ui;
    const sheets = screen.UNSAFE_root.findAll(({ type }) => String(type) === 'Modal');
    return within(sheets.at(-1) ?? screen.UNSAFE_root);
  }

  control(role: Role, name: Name, state: ControlState = {}) {
    return this.find(`${role} ${name}`, () => this.front.queryAllByRole(role, { name, ...state }));
  }

  field(label: string) {
    const isInput = ({ type }: { type: unknown }) => type === 'TextInput';
    return this.find(`field ${label}`, () => this.front.queryAllByLabelText(label).filter(isInput));
  }

  /** The last match. Testing Library's own error prints the whole tree, on every retry. */
  private async find<T>(what: string, query: () => T[]) {
    try {
      return await eventually(() => {
        const found = query().at(-1);
        if (!found) throw new Error(`There is no ${what}`);
        return found;
      });
    } catch (error) {
      const texts = this.front.queryAllByText(/./).map(({ children }) => children.join(''));
      throw new Error(`${(error as Error).message}. On screen: ${texts.join(' | ')}`);
    }
  }

  async open() {
    await this.handset.open();
    this.handset.traffic.socketsDead = this.socketBlocked;
  }

  async tap(role: Role, name: Name) {
    this.handset.ui.fireEvent.press(await this.control(role, name, { disabled: false }));
  }

  async type(label: string, text: string) {
    const field = await this.field(label);
    this.handset.ui.fireEvent(field, 'focus', {});
    this.handset.ui.fireEvent.changeText(field, text);
  }

  async attachPhotos(button: string, count: number) {
    shot ??= picturesBy(outside.sharp).shot(640, 480);
    this.handset.device.picker.next = Array(count).fill(await shot);
    await this.tap('button', button);
  }

  async sees(text: Name) {
    await this.find(`text ${text}`, () => this.front.queryAllByText(text));
  }

  async seesNo(text: Name) {
    await eventually(() => expect(this.front.queryAllByText(text).length).toBe(0));
  }

  async seesControl(role: Role, name: Name, state?: ControlState) {
    await this.control(role, name, state);
  }

  async setOnline(online: boolean) {
    this.handset.device.setOnline(online);
  }

  async blockSocket() {
    this.socketBlocked = true;
  }

  wait(ms: number) {
    return this.handset.wait(ms);
  }

  eventually(check: () => Promise<void>) {
    return eventually(check);
  }
}
