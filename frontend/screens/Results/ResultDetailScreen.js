import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAttempt } from '../../api/results';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import PendingResult from './PendingResult';
import PublishedResult, { ResultSkeleton } from './PublishedResult';

export default function ResultDetailScreen({ route }) {
  const { t } = useTranslation('results');
  const query = useAttempt(route.params.attemptId, { isPolling: useIsFocused() });

  if (query.data?.test.state === 'published') return <PublishedResult attempt={query.data} />;
  if (query.data) return <PendingResult query={query} />;
  return (
    <Screen title={t('detail.title')}>
      <ScrollBody query={query}>
        <QueryContent query={query} skeleton={<ResultSkeleton />} />
      </ScrollBody>
    </Screen>
  );
}
