import { useTranslation } from 'react-i18next';

import { useBlockUser } from '../../api/people';
import ConfirmDialog from '../../components/ConfirmDialog';
import { showToast } from '../../stores/toastStore';
import { getUserName } from '../../utils/labels';

export default function BlockDialog({ user, onBlocked, onClose }) {
  const { t } = useTranslation('people');
  const block = useBlockUser();
  const name = getUserName(user);

  function confirmBlock() {
    showToast(t('outcomes.block', { name }));
    onClose();
    onBlocked?.();
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      icon="ban"
      title={t('block.title', { name })}
      message={t('block.message')}
      confirmLabel={t('block.action')}
      isLoading={block.isPending}
      error={block.error}
      onConfirm={() => block.mutate(user.id, { onSuccess: confirmBlock })}
      onCancel={onClose}
    />
  );
}
