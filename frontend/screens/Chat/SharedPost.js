import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePost } from '../../api/posts';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import { getAvailableData, isResourceMissing } from '../../components/QueryContent';
import Row from '../../components/Row';
import { spacing } from '../../theme/metrics';
import { getAuthorName } from '../Community/authors';

/** Loads the post as the reader, so one that is hidden from them shows no excerpt. */
export default function SharedPost({ postId }) {
  const { t } = useTranslation('chat');
  const query = usePost(postId);
  const isUnavailable = isResourceMissing(query);
  const post = getAvailableData(query);

  return (
    <Row gap={spacing.md} style={styles.post}>
      <IconTile icon={isUnavailable ? 'eye-off' : 'newspaper'} tone={isUnavailable ? 'neutral' : 'primary'} />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={1}>
          {post ? t('message.postBy', { name: getAuthorName(post.author) }) : t('message.sharedPost')}
        </AppText>
        <AppText variant="caption" color="foregroundSecondary" numberOfLines={1}>
          {post?.excerpt || t(isUnavailable ? 'message.postUnavailable' : 'message.openPost')}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  post: { width: 244, maxWidth: '100%', paddingTop: spacing.xs },
  text: { flex: 1 },
});
