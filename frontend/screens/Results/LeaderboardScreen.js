import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUpdateProfile } from '../../api/account';
import { useLeaderboard } from '../../api/results';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ContentCard from '../../components/ContentCard';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import FilterChips from '../../components/FilterChips';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import SwitchRow from '../../components/SwitchRow';
import { useProfile } from '../../stores/authStore';
import { showErrorToast } from '../../stores/toastStore';
import { spacing } from '../../theme/metrics';
import { formatCount, formatMarks, formatPercentile, formatRupees } from '../../utils/numbers';

const SCOPES = ['top', 'nearby', 'connections'];
const PODIUM_SIZE = 3;

function ColumnHeadings() {
  const { t } = useTranslation('results');
  const labelProps = { variant: 'label', color: 'foregroundTertiary' };
  return (
    <Row aria-hidden style={styles.headings}>
      <AppText {...labelProps} style={styles.rankHeading}>
        {t('leaderboard.columns.rank')}
      </AppText>
      <AppText {...labelProps} style={styles.studentHeading}>
        {t('leaderboard.columns.student')}
      </AppText>
      <AppText {...labelProps}>{t('percentile')}</AppText>
    </Row>
  );
}

function EntryCard({ entry }) {
  const { t } = useTranslation('results');
  const name = entry.displayName ?? t('leaderboard.anonymous');
  return (
    <ContentCard accessible variant={entry.isCurrentUser ? 'hero' : 'plain'} style={styles.entry}>
      <ListRow
        title={entry.isCurrentUser ? `${name} (${t('you')})` : name}
        subtitle={t('leaderboard.marks', { score: formatMarks(entry.score) })}
        leading={
          <Row>
            <AppText
              aria-label={t('detail.rank', { rank: entry.rank })}
              variant="strong"
              weight={800}
              color={entry.rank <= PODIUM_SIZE ? 'warning' : 'foregroundSecondary'}
              align="center"
              isTabular
              style={styles.rank}
            >
              {formatCount(entry.rank)}
            </AppText>
            <Avatar user={{ id: name, displayName: entry.displayName }} size={36} />
          </Row>
        }
        trailing={
          <View style={styles.figures}>
            <AppText
              aria-label={`${t('percentile')} ${formatPercentile(entry.percentile)}`}
              variant="strong"
              weight={700}
              isTabular
            >
              {formatPercentile(entry.percentile)}
            </AppText>
            {entry.prizeInr > 0 && (
              <AppText variant="small" color="warning">
                {formatRupees(entry.prizeInr)}
              </AppText>
            )}
          </View>
        }
      />
    </ContentCard>
  );
}

function NameVisibilitySwitch() {
  const { t } = useTranslation('results');
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const { isOnLeaderboards } = updateProfile.isPending ? updateProfile.variables : profile;
  return (
    <SwitchRow
      title={t('leaderboard.showName')}
      subtitle={t(isOnLeaderboards ? 'leaderboard.nameShown' : 'leaderboard.nameHidden')}
      value={isOnLeaderboards}
      disabled={updateProfile.isPending}
      style={styles.visibility}
      onChange={(value) => updateProfile.mutate({ isOnLeaderboards: value }, { onError: showErrorToast })}
    />
  );
}

export default function LeaderboardScreen({ navigation, route }) {
  const { t } = useTranslation('results');
  const [scope, setScope] = useState('top');
  const query = useLeaderboard(route.params.attemptId, scope);
  const hasOnlyOwnEntry = scope === 'connections' && query.data?.length === 1;

  return (
    <Screen title={t('leaderboard.title')} footer={<NameVisibilitySwitch />}>
      <View style={styles.scopes}>
        <FilterChips
          value={scope}
          onChange={setScope}
          options={SCOPES.map((value) => ({ value, label: t(`leaderboard.scopes.${value}`) }))}
        />
      </View>
      <PagedList
        key={scope}
        query={hasOnlyOwnEntry ? { ...query, data: [] } : query}
        header={query.data && !hasOnlyOwnEntry && <ColumnHeadings />}
        keyExtractor={(_, index) => String(index)}
        skeleton={<Skeleton cardCount={7} />}
        renderItem={({ item }) => <EntryCard entry={item} />}
        empty={
          <EmptyPlaceholder
            icon="people"
            title={t('leaderboard.noConnections')}
            actionLabel={t('leaderboard.findPeople')}
            onAction={() => navigation.popTo('Tabs', { screen: 'Community', params: { section: 'people' } })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopes: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  headings: { paddingLeft: spacing.sm, paddingRight: spacing.lg, marginBottom: -spacing.xs },
  rankHeading: { minWidth: 80 },
  studentHeading: { flex: 1 },
  entry: { paddingVertical: 0, paddingLeft: spacing.sm, paddingRight: spacing.lg },
  rank: { minWidth: 32 },
  figures: { alignItems: 'flex-end' },
  visibility: { paddingVertical: 0 },
});
