import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import { useColors } from '../../theme/useColors';
import { formatRupees } from '../../utils/numbers';

export default function BalanceCard({ wallet, onWithdraw }) {
  const { t } = useTranslation('wallet');
  const colors = useColors();
  const { balanceInr, onHoldInr, totalWonInr, prizeCount } = wallet;
  const canWithdraw = balanceInr >= wallet.minWithdrawalInr;
  const captions = [
    prizeCount > 0 ? t('balance.won', { totalWonInr, count: prizeCount }) : t('balance.noPrizes'),
    onHoldInr > 0 && t('balance.onHold', { onHoldInr }),
  ];
  return (
    <ContentCard variant="hero">
      <View accessible>
        <AppText variant="label" color="heroForeground">
          {t('balance.title')}
        </AppText>
        <AppText variant="display" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatRupees(balanceInr)}
        </AppText>
        <AppText variant="caption" color="heroForeground">
          {captions.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <ActionButton
        variant={canWithdraw ? 'primary' : 'secondary'}
        icon="arrow-up-circle-outline"
        label={t('withdraw.title')}
        style={!canWithdraw && { backgroundColor: colors.cardBackground }}
        onPress={onWithdraw}
      />
    </ContentCard>
  );
}
