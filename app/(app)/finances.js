export { FinancesScreen as default } from '../../src/features/finances/FinancesScreen';
