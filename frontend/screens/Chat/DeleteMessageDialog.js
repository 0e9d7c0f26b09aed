import { useTranslation } from 'react-i18next';

import { useDeleteMessage } from '../../api/chatMessages';
import ConfirmDialog from '../../components/ConfirmDialog';

export default function DeleteMessageDialog({ message, onClose }) {
  const { t } = useTranslation('chat');
  const deletion = useDeleteMessage();
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      icon="trash"
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('actions.delete')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(message, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
