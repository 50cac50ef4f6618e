export { ChatsScreen as default } from '../../../src/features/chat/list/ChatsScreen';
