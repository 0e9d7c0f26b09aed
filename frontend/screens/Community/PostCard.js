import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ContentCard from '../../components/ContentCard';
import RichText from '../../components/RichText';
import { useProfile } from '../../stores/authStore';
import { spacing } from '../../theme/metrics';
import { getSyllabusLabel } from '../../utils/labels';
import ActionBar, { CountButton, ToggleButton } from './ActionBar';
import AttachedImage from './AttachedImage';
import AuthorLine from './AuthorLine';
import CollapsibleBody from './CollapsibleBody';
import ContributionMenu from './ContributionMenu';
import LinkPreview from './LinkPreview';
import ShareButton from './ShareButton';

const KIND_TAGS = {
  curated: { tone: 'primary', icon: 'checkmark-circle' },
  resource: { tone: 'success', icon: 'book' },
};

/** In a list the card opens the post. On the post's own screen `onComment` replaces that. */
function PostCard({ post, onComment, onRemoved }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { targetExam } = useProfile();
  const openPost = () => navigation.navigate('PostDetail', { postId: post.id });
  const tag = KIND_TAGS[post.kind] && { ...KIND_TAGS[post.kind], label: t(`kinds.${post.kind}`) };
  const topics = [post.exam !== targetExam && post.exam, post.subject && getSyllabusLabel(post.subject)];
  const toggleProps = { type: 'post', id: post.id };

  return (
    <ContentCard role="article" style={styles.card}>
      <AuthorLine contribution={post} detail={topics.filter(Boolean).join(' · ')} tag={tag} />
      {post.body.length > 0 &&
        (onComment ? (
          <RichText value={post.body} fontSize={16} />
        ) : (
          <CollapsibleBody post={post} onPress={openPost} />
        ))}
      <AttachedImage image={post.image} />
      <LinkPreview url={post.linkUrl} />
      <ActionBar
        trailing={
          <>
            <ContributionMenu type="post" contribution={post} onRemoved={onRemoved} />
            <ToggleButton {...toggleProps} toggleName="save" icon="bookmark" isActive={post.isSaved} />
          </>
        }
      >
        <ToggleButton
          {...toggleProps}
          toggleName="like"
          icon="heart"
          activeColor="danger"
          count={post.likeCount}
          isActive={post.isLiked}
        />
        <CountButton
          icon="chatbubble"
          label={t('comments.title')}
          count={post.commentCount}
          onPress={onComment ?? openPost}
        />
        <ShareButton
          title={t('share.post')}
          path={`posts/${post.id}`}
          summary={post.excerpt}
          postId={post.id}
        />
      </ActionBar>
    </ContentCard>
  );
}

export default memo(PostCard);

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md + 2 },
});
