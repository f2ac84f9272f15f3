export { OrderScreen as default } from '../../../../src/features/order/order-screen.tsx';
