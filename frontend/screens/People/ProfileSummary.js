import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ContentCard from '../../components/ContentCard';
import Divider from '../../components/Divider';
import Row from '../../components/Row';
import StatRow from '../../components/StatRow';
import StatusTag from '../../components/StatusTag';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { spacing } from '../../theme/metrics';
import { formatDate } from '../../utils/dates';
import { getSyllabusLabel, getUserName } from '../../utils/labels';
import { formatCount, formatPercentile } from '../../utils/numbers';

export default function ProfileSummary({ profile, isOwn }) {
  const { t } = useTranslation('people');
  const { user, targetExam, results } = profile;
  const stats = [
    {
      label: t('profile.connections', { count: profile.connectionCount }),
      value: formatCount(profile.connectionCount),
    },
    {
      label: t(isOwn ? 'profile.ownTests' : 'profile.sharedTests', { count: profile.sharedTestCount }),
      value: formatCount(profile.sharedTestCount),
    },
  ];
  if (results?.testCount) {
    stats.push({
      label: t('profile.bestPercentile'),
      value: formatPercentile(results.bestPercentile),
      color: 'warning',
    });
  }

  return (
    <ContentCard>
      <View style={styles.identity}>
        <Avatar user={user} size={80} />
        <AppText variant="title" role="heading" align="center" style={styles.name}>
          {getUserName(user)}
        </AppText>
        <AppText color="foregroundSecondary" align="center">
          {profile.credentials ?? (targetExam && t('preparingFor', { exam: targetExam }))}
        </AppText>
        <AppText variant="caption" color="foregroundTertiary" align="center">
          {t('profile.joined', { date: formatDate(profile.createdAt, 'monthYear') })}
        </AppText>
      </View>
      <Row wraps justify="center" gap={6}>
        {user.isExpert && <StatusTag tone="primary" icon="ribbon" label={t('community:expert')} />}
        {profile.interests.map((interest) => (
          <StatusTag key={interest} tone="primary" icon="book" label={getSyllabusLabel(interest)} />
        ))}
        <StatusTag icon="language" label={LANGUAGE_NAMES[profile.language]} />
      </Row>
      {!profile.isStaff && (
        <>
          <Divider />
          <StatRow stats={stats} />
        </>
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2, paddingTop: spacing.xs },
  name: { marginTop: spacing.sm },
});
