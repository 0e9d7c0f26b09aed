import { useNavigation } from '@react-navigation/native';

import { useOpenChat } from '../../api/chats';
import { hideToast, showErrorToast } from '../../stores/toastStore';

/** `openChat(userId)` navigates to the chat with a connected user. */
export default function useChatNavigation() {
  const navigation = useNavigation();
  const mutation = useOpenChat();

  function showChat(chat) {
    // The toast that confirms a new connection would cover the first message.
    hideToast();
    navigation.navigate('ChatThread', { chatId: chat.id }, { pop: true });
  }

  const openChat = (userId) => mutation.mutateAsync(userId).then(showChat, showErrorToast);
  return { openChat, isOpening: mutation.isPending };
}
