export { NameScreen as default } from '../../../src/features/profile/NameScreen';
