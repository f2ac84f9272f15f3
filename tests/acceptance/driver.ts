export type Role = 'button' | 'tab' | 'switch' | 'radio' | 'checkbox' | 'heading' | 'group';

/** A string is the whole name or text; a pattern may match a part. */
export type Name = string | RegExp;

/**
 * A technician's hands and eyes on a phone set to English, with location allowed. Only what is on
 * the screen in front counts. Whatever looks for something waits for it, and fails if it never comes.
 */
export interface Driver {
  /** Starts the app, with nobody signed in. */
  open(): Promise<void>;
  /** By role and accessible name: a control's label, or else the text inside it. */
  tap(role: Role, name: Name): Promise<void>;
  /** Replaces the text of the last field with this label. */
  type(label: string, text: string): Promise<void>;
  /** Taps the button, and answers the gallery with that many pictures. */
  attachPhotos(button: string, count: number): Promise<void>;

  sees(text: Name): Promise<void>;
  seesNo(text: Name): Promise<void>;
  seesControl(role: Role, name: Name, state?: ControlState): Promise<void>;

  /** Airplane mode. The system tells the app when the network is back. */
  setOnline(online: boolean): Promise<void>;
  /** From now on no socket connects, while requests still work. Called before `open`. */
  blockSocket(): Promise<void>;
  /** Moves the phone's clock on while it stands still, letting each request finish. */
  wait(ms: number): Promise<void>;
  /** Repeats `check` until it stops throwing. */
  eventually(check: () => Promise<void>): Promise<void>;
}

export interface ControlState {
  disabled?: boolean;
  checked?: boolean;
  selected?: boolean;
}
