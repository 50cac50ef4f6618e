export { ClientsScreen as default } from '../../../src/features/clientList/ClientsScreen';
