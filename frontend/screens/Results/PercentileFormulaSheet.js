import { useTranslation } from 'react-i18next';

import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import Sheet from '../../components/Sheet';
import { formatCount, formatPercentile } from '../../utils/numbers';

export default function PercentileFormulaSheet({ isOpen, result, onClose }) {
  const { t } = useTranslation('results');
  const lowerCount = formatCount(result.lowerCount);
  const participantCount = formatCount(result.participantCount);

  return (
    <Sheet isOpen={isOpen} title={t('formula.title')} onClose={onClose}>
      <AppText color="foregroundSecondary">{t('formula.definition')}</AppText>
      <ContentCard variant="hero">
        <DetailRow label={t('formula.lowerCount')} value={lowerCount} />
        <DetailRow label={t('formula.participantCount')} value={participantCount} />
        <Divider />
        <AppText variant="section" align="center" isTabular>
          {`100 × ${lowerCount} ÷ ${participantCount} = ${formatPercentile(result.percentile)}`}
        </AppText>
      </ContentCard>
      <AppText color="foregroundSecondary">{t('formula.ties')}</AppText>
      <AppText color="foregroundSecondary">{t('formula.nta')}</AppText>
      <ActionButton variant="secondary" label={t('actions.done')} onPress={onClose} />
    </Sheet>
  );
}
