import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useComments, usePost } from '../../api/posts';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import Screen from '../../components/Screen';
import { useProfile } from '../../stores/authStore';
import CommentComposer from './CommentComposer';
import PostCard from './PostCard';
import ReplyCard from './ReplyCard';
import ThreadList, { getAvailableData } from './ThreadList';

export default function PostDetailScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const { postId } = route.params;
  const { isSuspended } = useProfile();
  const postQuery = usePost(postId);
  const commentQuery = useComments(postId);
  const inputRef = useRef(null);
  const canComment = getAvailableData(postQuery) !== undefined && !isSuspended;

  return (
    <Screen
      title={t('postTitle')}
      footer={canComment && <CommentComposer key={postId} postId={postId} inputRef={inputRef} />}
    >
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
