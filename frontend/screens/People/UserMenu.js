import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChangeConnection } from '../../api/people';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { getUserName } from '../../utils/labels';
import MenuRow from '../Community/MenuRow';
import ReportSheet from '../Community/ReportSheet';
import BlockDialog from './BlockDialog';

/** The overflow menu of a profile or a chat. `connection` adds Remove, and `onViewProfile` adds View profile. */
export default function UserMenu({ user, connection, onViewProfile }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const [panelName, setPanelName] = useState(null);
  const change = useChangeConnection();
  const name = getUserName(user);
  const closePanel = () => setPanelName(null);

  function viewProfile() {
    closePanel();
    onViewProfile();
  }

  function removeConnection() {
    // The other user removed it while the dialog was open.
    if (!connection) {
      closePanel();
      return;
    }
    change.mutate(
      { action: 'delete', userId: user.id, connectionId: connection.id },
      { onSuccess: () => showToast(t('outcomes.remove')), onError: showErrorToast, onSettled: closePanel },
    );
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        size={20}
        label={t('menu.open')}
        onPress={() => setPanelName('menu')}
      />
      <Sheet isOpen={panelName === 'menu'} title={name} onClose={closePanel}>
        <View>
          {onViewProfile && <MenuRow icon="person" title={t('menu.viewProfile')} onPress={viewProfile} />}
          {connection?.status === 'accepted' && (
            <MenuRow
              icon="person-remove"
              tone="neutral"
              title={t('remove.action')}
              onPress={() => setPanelName('remove')}
            />
          )}
          <MenuRow
            icon="flag"
            tone="warning"
            title={t('menu.report')}
            onPress={() => setPanelName('report')}
          />
          <MenuRow icon="ban" tone="danger" title={t('block.action')} onPress={() => setPanelName('block')} />
        </View>
      </Sheet>
      <ReportSheet
        target={panelName === 'report' ? { type: 'profile', id: user.id } : null}
        onClose={closePanel}
      />
      <ConfirmDialog
        isOpen={panelName === 'remove'}
        isDestructive
        icon="person-remove"
        title={t('remove.title', { name })}
        message={t('remove.message')}
        confirmLabel={t('remove.action')}
        isLoading={change.isPending}
        onConfirm={removeConnection}
        onCancel={closePanel}
      />
      {panelName === 'block' && (
        <BlockDialog user={user} onBlocked={() => navigation.popToTop()} onClose={closePanel} />
      )}
    </>
  );
}
