import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import CountBadge from '../../components/CountBadge';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { useOutboxStore } from '../../stores/outboxStore';
import { useIsTyping } from '../../stores/typingStore';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import { getUserName } from '../../utils/labels';
import DeliveryIcon, { getDeliveryStatus } from './DeliveryIcon';
import { formatActivityTime } from './messageDates';
import summarizeMessage from './summarizeMessage';

export const CHAT_AVATAR_SIZE = 52;

export default function ChatRow({ chat, onPress }) {
  const { t } = useTranslation('chat');
  const styles = useThemedStyles(createStyles);
  const isTyping = useIsTyping(chat.id);
  const unsentEntry = useOutboxStore(({ entries }) =>
    entries.filter((entry) => entry.chatId === chat.id).at(-1),
  );
  const message = unsentEntry ?? chat.lastMessage;
  const status = message.isHidden ? null : getDeliveryStatus(message, chat);
  const name = getUserName(chat.user);
  const summary = summarizeMessage(message);
  const time = formatActivityTime(message.createdAt);
  const hasUnread = chat.unreadCount > 0;
  const label = [
    name,
    chat.isOnline && t('presence.online'),
    hasUnread && t('list.unreadCount', { count: chat.unreadCount }),
    summary,
    status && t(`status.${status}`),
    time,
  ];
  const summaryColor = hasUnread ? 'foreground' : 'foregroundSecondary';

  return (
    <Touchable aria-label={label.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <View>
        <Avatar user={chat.user} size={CHAT_AVATAR_SIZE} />
        {chat.isOnline && <View style={styles.onlineDot} />}
      </View>
      <View style={styles.text}>
        <Row>
          <AppText variant="strong" weight={700} numberOfLines={1} style={styles.fill}>
            {name}
          </AppText>
          <AppText
            variant="small"
            weight={hasUnread ? 600 : 400}
            color={hasUnread ? 'primaryForeground' : 'foregroundTertiary'}
          >
            {time}
          </AppText>
        </Row>
        <Row gap={spacing.xs}>
          {status && !isTyping && <DeliveryIcon status={status} color="foregroundTertiary" />}
          <AppText color={isTyping ? 'success' : summaryColor} numberOfLines={1} style={styles.fill}>
            {isTyping ? t('presence.typing') : summary}
          </AppText>
          <CountBadge count={chat.unreadCount} />
        </Row>
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
    text: { flex: 1, gap: 2 },
    fill: { flex: 1 },
    onlineDot: {
      position: 'absolute',
      right: -1,
      bottom: -1,
      width: 16,
      height: 16,
      borderRadius: radius.pill,
      borderWidth: 3,
      borderColor: colors.background,
      backgroundColor: colors.success,
    },
  });
