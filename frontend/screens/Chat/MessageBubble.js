import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { buildImageSource } from '../../api/uploads';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import { retryOutboxEntry } from '../../stores/outboxStore';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import { formatDate } from '../../utils/dates';
import { getErrorMessage } from '../../utils/labels';
import DeliveryIcon from './DeliveryIcon';
import MessageText from './MessageText';
import SharedPost from './SharedPost';
import summarizeMessage from './summarizeMessage';

function getImageSource({ image, imageUrl }) {
  if (image) return { uri: image.uri };
  return imageUrl ? buildImageSource(imageUrl) : null;
}

function SendFailure({ entry, onOpenMenu }) {
  const { t } = useTranslation('chat');
  return (
    <View>
      <AppText variant="caption" color="danger" align="right" role="alert">
        {`${t('status.failed')}. ${getErrorMessage(entry.error)}`}
      </AppText>
      <Row justify="flex-end" gap={0}>
        <ActionButton variant="text" isCompact label={t('actions.delete')} onPress={onOpenMenu} />
        <ActionButton
          variant="text"
          isCompact
          icon="refresh"
          label={t('actions.retry')}
          onPress={() => retryOutboxEntry(entry.clientId)}
        />
      </Row>
    </View>
  );
}

/** `message` is a message or an outbox entry. `status` is null for a received one. */
export default function MessageBubble({ message, status, onOpenImage, onOpenMenu }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const { text, postId, isHidden } = message;
  const imageSource = getImageSource(message);
  const isFilled = status !== null && status !== 'failed' && !postId && !isHidden;
  const detailColor = isFilled ? 'onPrimary' : 'foregroundTertiary';
  const time = formatDate(message.createdAt, 'time');
  const summary = summarizeMessage(message);
  const openMenu = () => !isHidden && onOpenMenu(message);

  function openAttachment() {
    if (postId) navigation.navigate('PostDetail', { postId });
    else if (imageSource) onOpenImage(imageSource);
  }

  return (
    <View style={[styles.container, status && styles.ownContainer]}>
      <Pressable
        role={postId || imageSource ? 'button' : undefined}
        aria-label={[status && t('you'), summary, time, status && t(`status.${status}`)]
          .filter(Boolean)
          .join(', ')}
        accessibilityHint={isHidden ? undefined : t('message.menuHint')}
        onPress={openAttachment}
        onLongPress={openMenu}
        style={({ pressed }) => [
          styles.bubble,
          status ? styles.ownBubble : styles.receivedBubble,
          isFilled && styles.filledBubble,
          imageSource && styles.imageBubble,
          pressed && styles.pressedBubble,
        ]}
      >
        {imageSource && (
          <Image
            source={imageSource}
            recyclingKey={message.clientId}
            accessibilityLabel={t('message.photo')}
            style={styles.image}
          />
        )}
        {postId && <SharedPost postId={postId} />}
        {isHidden && <AppText color="foregroundTertiary">{summary}</AppText>}
        {text ? (
          <MessageText text={text} color={isFilled ? 'onPrimary' : 'foreground'} onLongPress={openMenu} />
        ) : null}
        <Row justify="flex-end" gap={spacing.xs}>
          <AppText variant="small" weight={400} color={detailColor}>
            {time}
          </AppText>
          {status && !isHidden && <DeliveryIcon status={status} color={detailColor} />}
        </Row>
      </Pressable>
      {status === 'failed' && <SendFailure entry={message} onOpenMenu={openMenu} />}
    </View>
  );
}

const TAIL_RADIUS = 4;
const BUBBLE_PADDING = 13;

const createStyles = (colors) =>
  StyleSheet.create({
    container: { alignItems: 'flex-start', gap: spacing.xs },
    ownContainer: { alignItems: 'flex-end' },
    bubble: {
      maxWidth: '78%',
      paddingHorizontal: BUBBLE_PADDING,
      paddingVertical: spacing.sm,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
    receivedBubble: { borderBottomLeftRadius: TAIL_RADIUS },
    ownBubble: { borderBottomRightRadius: TAIL_RADIUS },
    filledBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
    pressedBubble: { opacity: 0.8 },
    imageBubble: { width: 256, paddingTop: spacing.xs },
    image: {
      height: 186,
      marginHorizontal: spacing.xs - BUBBLE_PADDING,
      marginBottom: 6,
      borderRadius: radius.control,
      backgroundColor: colors.insetBackground,
    },
  });
