export { ChatsScreen } from './ChatsScreen';
export { ConversationScreen } from './ConversationScreen';
export { NewChatScreen } from './NewChatScreen';
