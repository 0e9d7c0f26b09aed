import { useEffect, useRef, useState } from 'react';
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
  const listRef = useRef(null);
  const [sentComment, setSentComment] = useState(null);
  const listedCommentId = commentQuery.data?.find(({ id }) => id === sentComment?.id)?.id;
  const footer = getAvailableData(postQuery) && (
    <SuspensionGuard>
      <CommentComposer key={postId} postId={postId} inputRef={inputRef} onSent={setSentComment} />
    </SuspensionGuard>
  );

  // A sent comment joins the top of the list, which can be outside the viewport.
  useEffect(() => {
    if (listedCommentId) listRef.current?.scrollToIndex({ index: 0, viewPosition: 0.5, animated: true });
  }, [listedCommentId]);

  return (
    <Screen title={t('postTitle')} footer={footer}>
      <ThreadList
        ref={listRef}
        parentQuery={postQuery}
        replyQuery={commentQuery}
        renderParent={(post) => (
          <PostCard
            post={post}
            onComment={() => inputRef.current?.focus()}
            onRemoved={() => navigation.goBack()}
          />
        )}
        renderHeading={({ commentCount }) => t(commentCount > 1 ? 'comments.newestFirst' : 'comments.title')}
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
