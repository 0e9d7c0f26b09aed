import ChatConnection from './ChatConnection';
import ChatListScreen from './ChatListScreen';
import ChatThreadScreen from './ChatThreadScreen';
import UnreadBadge from './UnreadBadge';

export default {
  tab: { name: 'Chat', component: ChatListScreen, path: 'chats', icon: 'chatbubble', Badge: UnreadBadge },
  screens: [{ name: 'ChatThread', component: ChatThreadScreen, path: 'chats/:chatId' }],
  Background: ChatConnection,
};
