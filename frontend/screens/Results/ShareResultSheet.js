import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import BrandMark from '../../components/BrandMark';
import ErrorNotice from '../../components/ErrorNotice';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../stores/authStore';
import { spacing } from '../../theme/metrics';
import { formatDate } from '../../utils/dates';
import { getTestTitle } from '../../utils/labels';
import PercentileCard from './PercentileCard';

function CardHeader({ test }) {
  const { t } = useTranslation('results');
  const { displayName } = useProfile();
  return (
    <View style={styles.header}>
      <Row justify="space-between">
        <Row>
          <BrandMark size={28} />
          <AppText variant="strong" weight={700}>
            {t('appName')}
          </AppText>
        </Row>
        <AppText variant="caption" color="heroForeground">
          {`${test.exam} · ${formatDate(test.startAt, 'date')}`}
        </AppText>
      </Row>
      <View>
        <AppText variant="heading">{displayName}</AppText>
        <AppText color="heroForeground">{getTestTitle(test)}</AppText>
      </View>
    </View>
  );
}

/** Previews the picture that is shared. It leaves the prize out. */
export default function ShareResultSheet({ isOpen, test, result, onClose }) {
  const { t } = useTranslation('results');
  const { sharing } = useServices();
  const cardRef = useRef(null);
  const shareCard = useMutation({ mutationFn: () => sharing.shareView(cardRef) });

  return (
    <Sheet isOpen={isOpen} title={t('share.title')} onClose={onClose}>
      <View ref={cardRef} collapsable={false}>
        <PercentileCard
          result={result}
          label={t('percentile')}
          markerName={t('share.marker')}
          header={<CardHeader test={test} />}
        />
      </View>
      <ErrorNotice error={shareCard.error} />
      <ActionButton
        icon="share-social"
        label={t('actions.share')}
        isLoading={shareCard.isPending}
        onPress={() => shareCard.mutate()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginBottom: spacing.md },
});
