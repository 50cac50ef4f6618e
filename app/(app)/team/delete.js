export { DeleteTeamScreen as default } from '../../../src/features/team/DeleteTeamScreen';
