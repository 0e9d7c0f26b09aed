import { useNavigation } from '@react-navigation/native';

import { useOpenChat } from '../../api/chats';
import { showErrorToast } from '../../stores/toastStore';

/** `openChat(userId)` navigates to the chat with a connected user. */
export default function useChatNavigation() {
  const navigation = useNavigation();
  const mutation = useOpenChat();
  const openChat = (userId) =>
    mutation
      .mutateAsync(userId)
      .then((chat) => navigation.navigate('ChatThread', { chatId: chat.id }, { pop: true }), showErrorToast);
  return { openChat, isOpening: mutation.isPending };
}
