import Icon from '../../components/Icon';

const STATUS_ICONS = {
  sending: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
};

/** `message` is a message or an outbox entry, which has no `id`. A received message has no status. */
export function getDeliveryStatus(message, chat) {
  if (message.id === undefined) return message.error ? 'failed' : 'sending';
  if (message.senderId === chat.user.id) return null;
  return message.id <= chat.otherLastReadMessageId ? 'read' : 'sent';
}

export default function DeliveryIcon({ status, color }) {
  return <Icon name={STATUS_ICONS[status]} size={15} color={status === 'failed' ? 'danger' : color} />;
}
