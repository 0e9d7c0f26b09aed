import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ContentCard from '../../components/ContentCard';
import ListRow from '../../components/ListRow';
import { formatDate } from '../../utils/dates';

function describeHistory(t, percentiles) {
  if (percentiles.length === 0) {
    return { icon: 'trending-up', title: t('basis.noHistory'), subtitle: t('basis.noHistoryHint') };
  }
  const values = {
    count: percentiles.length,
    low: Math.floor(Math.min(...percentiles)),
    high: Math.floor(Math.max(...percentiles)),
  };
  return {
    icon: 'trending-up',
    title: t('basis.history', values),
    subtitle: t(values.low === values.high ? 'basis.historyValue' : 'basis.historyRange', values),
  };
}

function describeAnswers(t, { answeredCount, markedCount, rushedCount }) {
  const details = [
    markedCount > 0 && t('basis.marked', { count: markedCount }),
    rushedCount > 0 && t('basis.rushed', { count: rushedCount }),
  ].filter(Boolean);
  const fallback = t(answeredCount === 0 ? 'basis.blank' : 'basis.noDoubts');
  return {
    icon: 'create',
    title: t('basis.answered', { count: answeredCount }),
    subtitle: details.join(' · ') || fallback,
  };
}

function listBasisRows(t, { basis, keyReleasedAt }) {
  if (basis.keyCorrectionCount !== null) {
    return [
      { icon: 'key', title: t('basis.provisionalKey'), subtitle: t('basis.provisionalKeyHint') },
      { icon: 'people', title: t('basis.participants'), subtitle: t('basis.participantsHint') },
      {
        icon: 'swap-vertical',
        title: t('basis.corrections', { count: basis.keyCorrectionCount }),
        subtitle: t('basis.correctionsHint'),
      },
    ];
  }
  return [
    describeHistory(t, basis.pastPercentiles),
    describeAnswers(t, basis),
    {
      icon: 'lock-closed',
      title: t('basis.sealedKey'),
      subtitle: t('basis.sealedKeyHint', { time: formatDate(keyReleasedAt, 'time') }),
    },
  ];
}

export default function PredictionBasis({ prediction }) {
  const { t } = useTranslation('insights');
  return (
    <ContentCard title={t('basis.title')}>
      {listBasisRows(t, prediction).map((row) => (
        <ListRow key={row.icon} {...row} style={styles.row} />
      ))}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});
