import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import BrandMark from '../../components/BrandMark';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import Touchable from '../../components/Touchable';
import { useServerTime } from '../../services/serverClock';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { formatAge } from '../../utils/dates';
import { getAuthorName } from './authors';

const AGE_REFRESH_INTERVAL_MS = 60_000;
const NO_BREAK_SPACE = '\u00a0';

export function useAgeLabel(time) {
  return formatAge(time, useServerTime(AGE_REFRESH_INTERVAL_MS)).replaceAll(' ', NO_BREAK_SPACE);
}

/** The author, `detail` and age of a contribution. `tag` is the props of a `StatusTag`, and defaults to Expert. */
export default function AuthorLine({ contribution, detail, tag, avatarSize = 40 }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { author, createdAt, editedAt } = contribution;
  const caption = [detail, useAgeLabel(createdAt), editedAt && t('edited')].filter(Boolean).join(' · ');
  const shownTag = tag ?? (author?.isExpert && { label: t('expert'), tone: 'primary', icon: 'ribbon' });
  const hasProfile = author !== null && !author.isDeleted;
  const Container = hasProfile ? Touchable : View;
  const openProfile = () => navigation.navigate('UserProfile', { userId: author.id });

  return (
    <Row>
      <Container onPress={hasProfile ? openProfile : undefined} style={styles.author}>
        {author ? <Avatar user={author} size={avatarSize} /> : <BrandMark size={avatarSize} />}
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={2}>
            {getAuthorName(author)}
          </AppText>
          <AppText variant="caption" color="foregroundSecondary" numberOfLines={2}>
            {caption}
          </AppText>
        </View>
      </Container>
      {shownTag ? <StatusTag {...shownTag} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  author: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
  },
  text: { flex: 1 },
});
