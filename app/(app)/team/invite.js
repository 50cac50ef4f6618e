export { InvitationScreen as default } from '../../../src/features/team/InvitationScreen';
