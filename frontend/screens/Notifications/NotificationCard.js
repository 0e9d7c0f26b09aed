import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ContentCard from '../../components/ContentCard';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import { getServerTimeMs } from '../../services/serverClock';
import { spacing } from '../../theme/metrics';
import { formatAge } from '../../utils/dates';
import describeNotification from './describeNotification';

export default function NotificationCard({ notification, onOpen }) {
  const { t } = useTranslation('notifications');
  const { title, body, icon, tone, path, quotation } = describeNotification(notification);
  const isUnread = !notification.readAt;
  return (
    <ContentCard onPress={() => onOpen(notification, path)}>
      <Row gap={spacing.md} align="flex-start">
        {notification.actor ? <Avatar user={notification.actor} /> : <IconTile icon={icon} tone={tone} />}
        <View style={styles.text}>
          <AppText variant="strong" color={isUnread ? 'foreground' : 'foregroundSecondary'}>
            {title}
          </AppText>
          {quotation ? <AppText variant="caption">{`“${quotation}”`}</AppText> : null}
          <AppText variant="caption" color="foregroundSecondary">
            {body}
          </AppText>
          <Row justify="space-between" style={styles.status}>
            <AppText variant="caption" color="foregroundTertiary">
              {formatAge(notification.createdAt, getServerTimeMs())}
            </AppText>
            {isUnread && <StatusTag tone="primary" label={t('new')} />}
          </Row>
        </View>
      </Row>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  status: { minHeight: 24 },
});
