export { ContractFormScreen as default } from '../../../src/features/contracts/ContractFormScreen';
