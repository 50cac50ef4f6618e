export { TeamNameScreen as default } from '../../../src/features/team/TeamNameScreen';
