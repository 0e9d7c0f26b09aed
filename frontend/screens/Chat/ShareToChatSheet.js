import { useTranslation } from 'react-i18next';

import { useOpenChat } from '../../api/chats';
import ActionButton from '../../components/ActionButton';
import Sheet from '../../components/Sheet';
import UserRow from '../../components/UserRow';
import { enqueueMessage } from '../../stores/outboxStore';
import { getErrorMessage, getUserName } from '../../utils/labels';
import ConnectionPicker from './ConnectionPicker';

function RecipientRow({ user, content }) {
  const { t } = useTranslation('chat');
  const openChat = useOpenChat();
  const name = getUserName(user);
  // The promise settles even if the sheet closes first. The row shows a failure from `openChat.error`.
  const sendContent = () =>
    openChat.mutateAsync(user.id).then(
      (chat) => enqueueMessage(chat.id, content),
      () => {},
    );

  return (
    <UserRow
      user={user}
      subtitle={openChat.error && getErrorMessage(openChat.error)}
      trailing={
        <ActionButton
          isCompact
          variant={openChat.isSuccess ? 'text' : 'secondary'}
          icon={openChat.isSuccess ? 'checkmark' : undefined}
          label={t(openChat.isSuccess ? 'status.sent' : 'composer.send')}
          aria-label={t(openChat.isSuccess ? 'share.sentTo' : 'share.sendTo', { name })}
          isLoading={openChat.isPending}
          disabled={openChat.isSuccess}
          onPress={sendContent}
        />
      }
    />
  );
}

/**
 * Sends `content`, a `text` or a `postId`, to any number of connections.
 * `children` go above the list, for other ways to share.
 */
export default function ShareToChatSheet({ isOpen, title, content, onClose, children }) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      {children}
      <ConnectionPicker
        onLeave={onClose}
        renderUser={(user) => <RecipientRow key={user.id} user={user} content={content} />}
      />
    </Sheet>
  );
}
