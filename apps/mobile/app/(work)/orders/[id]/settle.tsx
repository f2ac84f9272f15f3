export { SettlementScreen as default } from '../../../../src/features/settlement/settlement-screen.tsx';
