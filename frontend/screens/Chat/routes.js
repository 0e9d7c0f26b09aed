import ChatConnection from './ChatConnection';
import ChatListScreen from './ChatListScreen';
import ChatThreadScreen from './ChatThreadScreen';

export default {
  tab: { name: 'Chat', component: ChatListScreen, path: 'chats', icon: 'chatbubble' },
  screens: [{ name: 'ChatThread', component: ChatThreadScreen, path: 'chats/:chatId' }],
  Background: ChatConnection,
};
