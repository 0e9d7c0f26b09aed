import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { formatDate } from '../../utils/dates';
import { getTestTitle } from '../../utils/labels';
import { formatPercentile } from '../../utils/numbers';

/** `results` is null unless the student made them public. */
export default function PublicResults({ results }) {
  const { t } = useTranslation('people');
  return (
    <RowGroup label={t('profile.results')}>
      {!results && <ListRow icon="lock-closed" tone="neutral" title={t('profile.privateResults')} />}
      {results?.testCount === 0 && (
        <ListRow icon="stats-chart" tone="neutral" title={t('profile.noResults')} />
      )}
      {results?.recent.map((result) => (
        <ListRow
          key={result.testId}
          title={getTestTitle(result)}
          subtitle={`${formatDate(result.startAt, 'dayMonth')} · ${t('profile.rank', result)}`}
          trailing={
            <AppText
              variant="section"
              color="primaryForeground"
              isTabular
              aria-label={t('profile.percentile', { percentile: formatPercentile(result.percentile) })}
            >
              {formatPercentile(result.percentile)}
            </AppText>
          }
        />
      ))}
    </RowGroup>
  );
}
