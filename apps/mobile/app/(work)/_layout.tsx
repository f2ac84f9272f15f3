export { WorkLayout as default } from '../../src/features/shell/work-layout.tsx';

/** A link to an order opens with the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
