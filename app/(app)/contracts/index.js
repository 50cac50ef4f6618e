export { ContractsScreen as default } from '../../../src/features/contracts/ContractsScreen';
