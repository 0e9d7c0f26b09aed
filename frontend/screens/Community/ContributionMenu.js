import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteContribution } from '../../api/contributions';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import { useProfile } from '../../stores/authStore';
import { showToast } from '../../stores/toastStore';
import { getUserName } from '../../utils/labels';
import BlockDialog from '../People/BlockDialog';
import MenuRow from './MenuRow';
import ReportSheet from './ReportSheet';

function DeleteDialog({ type, id, onDeleted, onClose }) {
  const { t } = useTranslation('community');
  const deletion = useDeleteContribution(type);

  function confirmDeletion() {
    showToast(t('deletion.done'));
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      icon="trash"
      title={t(`deletion.titles.${type}`)}
      message={t('deletion.message')}
      confirmLabel={t('actions.delete')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(id, { onSuccess: confirmDeletion })}
      onCancel={onClose}
    />
  );
}

/** Offers Edit (with `onEdit`) and Delete to the author, and Report and Block to everyone else. */
export default function ContributionMenu({ type, contribution, onEdit, onRemoved }) {
  const { t } = useTranslation('community');
  const { id, author } = contribution;
  const isOwn = useProfile().id === author?.id;
  // The id closes the panel if a list recycles this cell for another contribution.
  const [panel, setPanel] = useState(null);
  const panelName = panel?.id === id ? panel.name : null;
  const openPanel = (name) => setPanel({ id, name });
  const closePanel = () => setPanel(null);

  function startEdit() {
    closePanel();
    onEdit();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        size={18}
        color="foregroundTertiary"
        label={t(`menu.${type}`)}
        onPress={() => openPanel('menu')}
      />
      <Sheet isOpen={panelName === 'menu'} onClose={closePanel}>
        <View>
          {isOwn && onEdit && <MenuRow icon="create" title={t('actions.edit')} onPress={startEdit} />}
          <MenuRow
            icon={isOwn ? 'trash' : 'flag'}
            tone={isOwn ? 'danger' : 'warning'}
            title={t(isOwn ? 'actions.delete' : `report.titles.${type}`)}
            onPress={() => openPanel(isOwn ? 'delete' : 'report')}
          />
          {author && !isOwn && (
            <MenuRow
              icon="ban"
              tone="danger"
              title={t('menu.block', { name: getUserName(author) })}
              onPress={() => openPanel('block')}
            />
          )}
        </View>
      </Sheet>
      {panelName === 'delete' && (
        <DeleteDialog type={type} id={id} onDeleted={onRemoved} onClose={closePanel} />
      )}
      {panelName === 'block' && <BlockDialog user={author} onBlocked={onRemoved} onClose={closePanel} />}
      <ReportSheet target={panelName === 'report' ? { type, id } : null} onClose={closePanel} />
    </>
  );
}
