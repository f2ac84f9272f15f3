export { ToOrders as default } from '../src/features/shell/root-layout.tsx';
