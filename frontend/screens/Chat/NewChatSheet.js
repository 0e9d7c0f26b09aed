import { useTranslation } from 'react-i18next';

import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { getUserName } from '../../utils/labels';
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
        renderUser={(user) => (
          <ListRow
            key={user.id}
            leading={<Avatar user={user} />}
            title={getUserName(user)}
            onPress={() => selectUser(user.id)}
          />
        )}
      />
    </Sheet>
  );
}
