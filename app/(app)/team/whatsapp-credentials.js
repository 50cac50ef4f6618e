export { CredentialsScreen as default } from '../../../src/features/whatsapp/CredentialsScreen';
