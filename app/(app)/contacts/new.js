export { ContactFormScreen as default } from '../../../src/features/clients/ContactFormScreen';
