export { ReceiptScreen as default } from '../../../../src/features/bill/receipt-screen.tsx';
