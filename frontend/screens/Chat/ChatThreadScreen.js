import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMessages } from '../../api/chatMessages';
import { useChat, useIsSocketReady, useMarkChatRead } from '../../api/chats';
import { usePublicProfile } from '../../api/people';
import Notice from '../../components/Notice';
import QueryContent, { getAvailableData } from '../../components/QueryContent';
import Screen from '../../components/Screen';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { useProfile } from '../../stores/authStore';
import { radius, spacing } from '../../theme/metrics';
import SuspensionGuard from '../Community/SuspensionGuard';
import ConnectionFooter from '../People/ConnectionFooter';
import MessageComposer from './MessageComposer';
import MessageList from './MessageList';
import ThreadHeader from './ThreadHeader';

const SKELETON_WIDTHS = ['62%', '48%', '70%', '56%', '40%'];

function ThreadSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton>
        {SKELETON_WIDTHS.map((width, index) => (
          <View key={width} style={index % 2 === 1 && styles.ownSkeletonRow}>
            <SkeletonBlock width={width} height={54} borderRadius={radius.card} />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}

function UnconnectedFooter({ userId }) {
  const { t } = useTranslation('chat');
  const { data: profile } = usePublicProfile(userId);
  return profile ? (
    <ConnectionFooter profile={profile} />
  ) : (
    <Notice tone="neutral" message={t('errors.not_connected')} />
  );
}

function ThreadFooter({ chat }) {
  const { t } = useTranslation('chat');
  if (chat.user.isDeleted) return <Notice tone="neutral" message={t('thread.deletedUser')} />;
  return (
    <SuspensionGuard>
      {chat.isConnected ? <MessageComposer chatId={chat.id} /> : <UnconnectedFooter userId={chat.user.id} />}
    </SuspensionGuard>
  );
}

/** The socket is ready only in the foreground, and becoming ready again repeats a receipt that failed. */
function useReadReceipt(chatId, messages = []) {
  const ownId = useProfile().id;
  const isFocused = useIsFocused();
  const isSocketReady = useIsSocketReady();
  const { mutate: markRead } = useMarkChatRead(chatId);
  const lastReceivedId = messages.filter(({ senderId }) => senderId !== ownId).at(-1)?.id;
  useEffect(() => {
    if (isFocused && isSocketReady && lastReceivedId) markRead(lastReceivedId);
  }, [isFocused, isSocketReady, lastReceivedId, markRead]);
}

/** Offline with no stored history, the last message is enough to list what the student sends after it. */
function ThreadMessages({ chat, query }) {
  const lastMessages = chat.lastMessage ? [chat.lastMessage] : [];
  const messages = query.data ?? (query.isPaused ? lastMessages : undefined);
  if (!messages) return <QueryContent query={query} skeleton={<ThreadSkeleton />} />;
  return <MessageList chat={chat} messages={messages} />;
}

function ChatThread({ chatId }) {
  const { t } = useTranslation('chat');
  const chatQuery = useChat(chatId);
  const messagesQuery = useMessages(chatId);
  const chat = getAvailableData(chatQuery);
  useReadReceipt(chatId, messagesQuery.data);

  return (
    <Screen
      title={t('tabs.Chat')}
      header={chat && <ThreadHeader chat={chat} />}
      footer={chat && <ThreadFooter chat={chat} />}
      offlineMessage={t('thread.offline')}
    >
      <QueryContent query={chatQuery} skeleton={<ThreadSkeleton />}>
        {() => <ThreadMessages chat={chat} query={messagesQuery} />}
      </QueryContent>
    </Screen>
  );
}

/** A tapped alert can change `chatId` on the mounted screen, and the key keeps one chat's state out of another. */
export default function ChatThreadScreen({ route }) {
  return <ChatThread key={route.params.chatId} chatId={route.params.chatId} />;
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', padding: spacing.lg },
  ownSkeletonRow: { alignItems: 'flex-end' },
});
