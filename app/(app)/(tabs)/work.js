export { WorkScreen as default } from '../../../src/features/projects/WorkScreen';
