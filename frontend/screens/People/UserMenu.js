import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBlockUser, useChangeConnection } from '../../api/people';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { getUserName } from '../../utils/labels';
import ReportSheet from '../Community/ReportSheet';

/** The overflow menu of a profile or a chat. `connection` adds Remove, and `onViewProfile` adds View profile. */
export default function UserMenu({ user, connection, onViewProfile }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const [openPanel, setOpenPanel] = useState(null);
  const block = useBlockUser();
  const change = useChangeConnection();
  const name = getUserName(user);
  const closePanel = () => setOpenPanel(null);

  function viewProfile() {
    closePanel();
    onViewProfile();
  }

  async function blockUser() {
    await block.mutateAsync(user.id);
    showToast(t('outcomes.block', { name }));
    navigation.popToTop();
  }

  async function removeConnection() {
    await change.mutateAsync({ action: 'delete', userId: user.id, connectionId: connection.id });
    showToast(t('outcomes.remove'));
  }

  function renderConfirmation(panel, icon, isLoading, performAction) {
    return (
      <ConfirmDialog
        isOpen={openPanel === panel}
        isDestructive
        icon={icon}
        title={t(`${panel}.title`, { name })}
        message={t(`${panel}.message`)}
        confirmLabel={t(`${panel}.action`)}
        isLoading={isLoading}
        onConfirm={() => performAction().catch(showErrorToast).finally(closePanel)}
        onCancel={closePanel}
      />
    );
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        size={20}
        label={t('menu.open')}
        onPress={() => setOpenPanel('menu')}
      />
      <Sheet isOpen={openPanel === 'menu'} title={name} onClose={closePanel}>
        <View>
          {onViewProfile && <ListRow icon="person" title={t('menu.viewProfile')} onPress={viewProfile} />}
          {connection?.status === 'accepted' && (
            <ListRow
              icon="person-remove"
              tone="neutral"
              title={t('remove.action')}
              onPress={() => setOpenPanel('remove')}
            />
          )}
          <ListRow
            icon="flag"
            tone="warning"
            title={t('menu.report')}
            onPress={() => setOpenPanel('report')}
          />
          <ListRow icon="ban" tone="danger" title={t('block.action')} onPress={() => setOpenPanel('block')} />
        </View>
      </Sheet>
      <ReportSheet
        target={openPanel === 'report' ? { type: 'profile', id: user.id } : null}
        onClose={closePanel}
      />
      {renderConfirmation('remove', 'person-remove', change.isPending, removeConnection)}
      {renderConfirmation('block', 'ban', block.isPending, blockUser)}
    </>
  );
}
