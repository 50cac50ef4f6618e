export { PasswordScreen as default } from '../../../src/features/profile/PasswordScreen';
