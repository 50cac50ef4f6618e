export { TransactionFormScreen as default } from '../../../src/features/finances/TransactionFormScreen';
