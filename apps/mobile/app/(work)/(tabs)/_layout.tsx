export { TabsLayout as default } from '../../../src/features/shell/tabs-layout.tsx';
