export { MoreScreen as default } from '../../../src/features/home/MoreScreen';
