export { EmailScreen as default } from '../../../src/features/profile/EmailScreen';
