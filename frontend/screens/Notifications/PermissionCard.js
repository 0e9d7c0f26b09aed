import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useNotificationPermission } from '../../api/notifications';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Notice from '../../components/Notice';

/** Explains device alerts. The system's permission dialog opens only from its button. */
export default function PermissionCard() {
  const { t } = useTranslation('notifications');
  const { status, requestPermission } = useNotificationPermission();
  if (!status) return null;
  if (status === 'granted') return <Notice tone="success" message={t('permission.granted')} />;
  return (
    <ContentCard variant="hero" title={t(`permission.${status}.title`)}>
      <AppText color="heroForeground">{t(`permission.${status}.message`)}</AppText>
      <ActionButton
        icon="notifications-outline"
        label={t(`permission.${status}.action`)}
        onPress={status === 'denied' ? () => Linking.openSettings() : requestPermission}
      />
    </ContentCard>
  );
}
