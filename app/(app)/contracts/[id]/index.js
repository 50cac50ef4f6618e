export { ContractDetailScreen as default } from '../../../../src/features/contracts/ContractDetailScreen';
