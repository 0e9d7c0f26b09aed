import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLoadOlderMessages } from '../../api/chatMessages';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import IconButton from '../../components/IconButton';
import ImageViewer from '../../components/ImageViewer';
import { useOutboxStore } from '../../stores/outboxStore';
import { showErrorToast } from '../../stores/toastStore';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import { getUserName } from '../../utils/labels';
import { getDeliveryStatus } from './DeliveryIcon';
import MessageBubble from './MessageBubble';
import { formatDay } from './messageDates';
import MessageMenu from './MessageMenu';

const SCROLL_POSITION_OPTIONS = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.25 };
const END_TOLERANCE = 80;

/** An outbox entry and the message that it becomes have one key, so the row is not remounted. */
function buildRows(chat, messages, outboxEntries) {
  const storedClientIds = new Set(messages.map(({ clientId }) => clientId));
  const unsentEntries = outboxEntries.filter(
    (entry) => entry.chatId === chat.id && !storedClientIds.has(entry.clientId),
  );
  return [...messages, ...unsentEntries].map((message, index, allMessages) => {
    const status = getDeliveryStatus(message, chat);
    return {
      key: `${status ? 'own' : 'received'}:${message.clientId}`,
      message,
      status,
      startsDay: index === 0 || !isSameDay(message.createdAt, allMessages[index - 1].createdAt),
    };
  });
}

export default function MessageList({ chat, messages }) {
  const { t } = useTranslation('chat');
  const styles = useThemedStyles(createStyles);
  const listRef = useRef(null);
  const isAtEnd = useRef(true);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const outboxEntries = useOutboxStore((state) => state.entries);
  const loadOlder = useLoadOlderMessages(chat.id);
  const [viewedImage, setViewedImage] = useState(null);
  const [menuMessage, setMenuMessage] = useState(null);
  const rows = useMemo(() => buildRows(chat, messages, outboxEntries), [chat, messages, outboxEntries]);
  const isViewedImageRemoved = messages.some(({ id, isHidden }) => isHidden && id === viewedImage?.messageId);
  const hasOlderMessages = messages[0]?.previousId > 0;
  const lastOwnKey = rows.at(-1)?.status ? rows.at(-1).key : null;

  useEffect(() => {
    if (lastOwnKey && !isAtEnd.current) listRef.current?.scrollToEnd();
  }, [lastOwnKey]);

  function loadOlderMessages(mutateOptions) {
    if (hasOlderMessages && !loadOlder.isPending) loadOlder.mutate(messages[0].id, mutateOptions);
  }

  function trackScrollPosition({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    isAtEnd.current = distanceToEnd < END_TOLERANCE;
    setIsFarFromEnd(
      distanceToEnd > layoutMeasurement.height * SCROLL_POSITION_OPTIONS.autoscrollToBottomThreshold,
    );
  }

  function renderRow({ item: { message, status, startsDay } }) {
    return (
      <View style={styles.row}>
        {startsDay && (
          <AppText variant="label" color="foregroundTertiary" align="center" style={styles.day}>
            {formatDay(message.createdAt, 'date')}
          </AppText>
        )}
        <MessageBubble
          message={message}
          status={status}
          onOpenImage={(source) => setViewedImage({ source, messageId: message.id })}
          onOpenMenu={setMenuMessage}
        />
      </View>
    );
  }

  if (rows.length === 0) {
    return (
      <EmptyPlaceholder
        icon="chatbubbles-outline"
        title={t('thread.emptyTitle', { name: getUserName(chat.user) })}
        message={t('thread.emptyMessage')}
      />
    );
  }
  return (
    // The keyboard shrinks this view, which must not cover the newest message.
    <View
      style={styles.list}
      onLayout={() => isAtEnd.current && listRef.current?.scrollToEnd({ animated: false })}
    >
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={renderRow}
        maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
        onStartReached={() => loadOlderMessages()}
        onScroll={trackScrollPosition}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          hasOlderMessages ? (
            <ActionButton
              variant="text"
              label={t('thread.loadOlder')}
              isLoading={loadOlder.isPending}
              onPress={() => loadOlderMessages({ onError: showErrorToast })}
            />
          ) : null
        }
      />
      {isFarFromEnd && (
        <IconButton
          icon="chevron-down"
          label={t('thread.showLatest')}
          onPress={() => listRef.current.scrollToEnd()}
          style={styles.latestButton}
        />
      )}
      {viewedImage && !isViewedImageRemoved && (
        <ImageViewer source={viewedImage.source} onClose={() => setViewedImage(null)} />
      )}
      {menuMessage && (
        <MessageMenu
          message={menuMessage}
          status={getDeliveryStatus(menuMessage, chat)}
          onClose={() => setMenuMessage(null)}
        />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    list: { flex: 1, marginBottom: spacing.xs },
    row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    latestButton: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.sm,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.insetBackground,
    },
    day: { paddingVertical: spacing.md },
  });
