import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useComments, usePost } from '../../api/posts';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import { getAvailableData } from '../../components/QueryContent';
import Screen from '../../components/Screen';
import CommentComposer from './CommentComposer';
import PostCard from './PostCard';
import ReplyCard from './ReplyCard';
import SuspensionGuard from './SuspensionGuard';
import ThreadList from './ThreadList';

export default function PostDetailScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const { postId } = route.params;
  const postQuery = usePost(postId, { staleTime: 0 });
  const commentQuery = useComments(postId);
  const inputRef = useRef(null);
  const footer = getAvailableData(postQuery) && (
    <SuspensionGuard>
      <CommentComposer key={postId} postId={postId} inputRef={inputRef} />
    </SuspensionGuard>
  );

  return (
    <Screen title={t('postTitle')} footer={footer}>
      <ThreadList
        parentQuery={postQuery}
        replyQuery={commentQuery}
        renderParent={(post) => (
          <PostCard
            post={post}
            onComment={() => inputRef.current?.focus()}
            onDeleted={() => navigation.goBack()}
          />
        )}
        renderHeading={() => t('comments.title')}
        renderItem={({ item }) => <ReplyCard type="comment" reply={item} />}
        empty={
          <EmptyPlaceholder
            icon="chatbubble-outline"
            title={t('comments.emptyTitle')}
            message={t('comments.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
