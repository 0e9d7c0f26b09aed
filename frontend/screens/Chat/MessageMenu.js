import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../components/AppText';
import Sheet from '../../components/Sheet';
import { removeOutboxEntry } from '../../stores/outboxStore';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { formatDate } from '../../utils/dates';
import MenuRow from '../Community/MenuRow';
import ReportSheet from '../Community/ReportSheet';
import DeleteMessageDialog from './DeleteMessageDialog';
import summarizeMessage from './summarizeMessage';

/** The actions on one message or outbox entry. */
export default function MessageMenu({ message, status, onClose }) {
  const { t } = useTranslation('chat');
  const [panelName, setPanelName] = useState('menu');

  function copyText() {
    onClose();
    setStringAsync(message.text).then(() => showToast(t('menu.copied')), showErrorToast);
  }

  function deleteEntry() {
    onClose();
    removeOutboxEntry(message.clientId);
  }

  if (panelName === 'delete') return <DeleteMessageDialog message={message} onClose={onClose} />;
  if (panelName === 'report')
    return <ReportSheet target={{ type: 'message', id: message.id }} onClose={onClose} />;
  return (
    <Sheet isOpen onClose={onClose}>
      <View>
        <AppText variant="strong" numberOfLines={2}>
          {summarizeMessage(message)}
        </AppText>
        <AppText variant="caption" color="foregroundSecondary">
          {[formatDate(message.createdAt, 'dateTime'), status && t(`status.${status}`)]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
      <View>
        {message.text ? <MenuRow icon="copy" title={t('menu.copy')} onPress={copyText} /> : null}
        {status === null && (
          <MenuRow
            icon="flag"
            tone="warning"
            title={t('menu.report')}
            onPress={() => setPanelName('report')}
          />
        )}
        {(status === 'sent' || status === 'read') && (
          <MenuRow
            icon="trash"
            tone="danger"
            title={t('menu.delete')}
            onPress={() => setPanelName('delete')}
          />
        )}
        {status === 'failed' && (
          <MenuRow icon="trash" tone="danger" title={t('menu.deleteUnsent')} onPress={deleteEntry} />
        )}
      </View>
    </Sheet>
  );
}
