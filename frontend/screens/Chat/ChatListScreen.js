import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useChats } from '../../api/chats';
import { useConnectionCounts } from '../../api/people';
import ContentCard from '../../components/ContentCard';
import Divider from '../../components/Divider';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { spacing } from '../../theme/metrics';
import ChatListSkeleton from './ChatListSkeleton';
import ChatRow, { CHAT_AVATAR_SIZE } from './ChatRow';
import NewChatSheet from './NewChatSheet';

function RowDivider() {
  return <Divider style={styles.divider} />;
}

export default function ChatListScreen({ navigation }) {
  const { t } = useTranslation('chat');
  const query = useChats();
  const counts = useConnectionCounts();
  const [isNewChatOpen, setIsNewChatOpen] = useState(false);
  const hasConnections = counts?.accepted > 0;
  const findPeople = () => navigation.navigate('People');

  const requestsCard = counts?.incoming > 0 && (
    <ContentCard variant="list">
      <ListRow
        icon="person-add"
        title={t('list.requests', { count: counts.incoming })}
        subtitle={t('list.requestsHint')}
        onPress={() => navigation.navigate('People', { filter: 'incoming' })}
      />
    </ContentCard>
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t('tabs.Chat')}
          actions={<IconButton icon="person-add-outline" label={t('findPeople')} onPress={findPeople} />}
        />
      }
    >
      <PagedList
        query={query}
        header={requestsCard}
        skeleton={<ChatListSkeleton />}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        ItemSeparatorComponent={RowDivider}
        renderItem={({ item }) => (
          <ChatRow chat={item} onPress={() => navigation.navigate('ChatThread', { chatId: item.id })} />
        )}
        empty={
          <EmptyPlaceholder
            icon="chatbubbles-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            actionLabel={t(hasConnections ? 'newChat' : 'findPeople')}
            onAction={hasConnections ? () => setIsNewChatOpen(true) : findPeople}
          />
        }
      />
      {query.data?.length > 0 && (
        <FloatingButton icon="create-outline" label={t('newChat')} onPress={() => setIsNewChatOpen(true)} />
      )}
      <NewChatSheet isOpen={isNewChatOpen} onClose={() => setIsNewChatOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  divider: { marginLeft: CHAT_AVATAR_SIZE + spacing.md },
});
