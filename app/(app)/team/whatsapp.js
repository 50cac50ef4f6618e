export { WhatsAppScreen as default } from '../../../src/features/whatsapp/WhatsAppScreen';
