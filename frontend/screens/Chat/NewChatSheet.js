import { useTranslation } from 'react-i18next';

import Sheet from '../../components/Sheet';
import UserRow from '../../components/UserRow';
import ConnectionPicker from './ConnectionPicker';
import useChatNavigation from './useChatNavigation';

export default function NewChatSheet({ isOpen, onClose }) {
  const { t } = useTranslation('chat');
  const { openChat } = useChatNavigation();

  function selectUser(userId) {
    onClose();
    openChat(userId);
  }

  return (
    <Sheet isOpen={isOpen} title={t('newChat')} onClose={onClose}>
      <ConnectionPicker
        onLeave={onClose}
        renderUser={(user) => <UserRow key={user.id} user={user} onPress={() => selectUser(user.id)} />}
      />
    </Sheet>
  );
}
