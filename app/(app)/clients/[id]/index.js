export { ClientDetailScreen as default } from '../../../../src/features/clientDetail/ClientDetailScreen';
