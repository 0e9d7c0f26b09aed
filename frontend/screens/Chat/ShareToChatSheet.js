import { useTranslation } from 'react-i18next';

import { useOpenChat } from '../../api/chats';
import ActionButton from '../../components/ActionButton';
import Sheet from '../../components/Sheet';
import UserRow from '../../components/UserRow';
import { enqueueMessage } from '../../stores/outboxStore';
import { getErrorMessage, getUserName } from '../../utils/labels';
import ConnectionPicker from './ConnectionPicker';

function RecipientRow({ user, postId }) {
  const { t } = useTranslation('chat');
  const openChat = useOpenChat();
  const name = getUserName(user);
  // The promise settles even if the sheet closes first. The row shows a failure from `openChat.error`.
  const sharePost = () =>
    openChat.mutateAsync(user.id).then(
      (chat) => enqueueMessage(chat.id, { postId }),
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
          onPress={sharePost}
        />
      }
    />
  );
}

/** Sends a post to any number of connections. `children` go above the list, for other ways to share. */
export default function ShareToChatSheet({ isOpen, postId, onClose, children }) {
  const { t } = useTranslation('chat');
  return (
    <Sheet isOpen={isOpen} title={t('share.title')} onClose={onClose}>
      {children}
      <ConnectionPicker
        onLeave={onClose}
        renderUser={(user) => <RecipientRow key={user.id} user={user} postId={postId} />}
      />
    </Sheet>
  );
}
