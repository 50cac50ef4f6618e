export { InviteLinkScreen as default } from '../src/features/team/InviteLinkScreen';
