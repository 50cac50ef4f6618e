export { ClientFormScreen as default } from '../../../../src/features/clients/ClientFormScreen';
