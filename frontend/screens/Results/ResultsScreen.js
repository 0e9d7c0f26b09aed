import { useTranslation } from 'react-i18next';

import { useAttempts, useResultTrend } from '../../api/results';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import IconButton from '../../components/IconButton';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import AttemptCard from './AttemptCard';
import TrendCard from './TrendCard';

export default function ResultsScreen({ navigation }) {
  const { t } = useTranslation('results');
  const attemptsQuery = useAttempts();
  const trendQuery = useResultTrend();

  function refetchBoth(options) {
    trendQuery.refetch(options);
    return attemptsQuery.refetch(options);
  }

  const revisionButton = (
    <IconButton
      icon="bookmarks-outline"
      label={t('revision.title')}
      onPress={() => navigation.navigate('RevisionList')}
    />
  );

  return (
    <Screen header={<TabHeader title={t('tabs.Results')} actions={revisionButton} />}>
      <PagedList
        query={{ ...attemptsQuery, refetch: refetchBoth }}
        header={trendQuery.data?.points.length > 0 && <TrendCard trend={trendQuery.data} />}
        skeleton={<Skeleton heroHeight={280} cardCount={3} />}
        renderItem={({ item }) => (
          <AttemptCard
            attempt={item}
            onPress={() => navigation.navigate('ResultDetail', { attemptId: item.id })}
          />
        )}
        empty={
          <EmptyPlaceholder
            icon="stats-chart"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            actionLabel={t('list.findTest')}
            onAction={() => navigation.navigate('Tabs', { screen: 'Tests' })}
          />
        }
      />
    </Screen>
  );
}
