import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import { formatRupees } from '../../utils/numbers';

export default function WalletPill({ wallet }) {
  const { t } = useTranslation('tests');
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={wallet ? t('list.walletBalance', wallet) : t('list.wallet')}
      style={styles.pill}
      onPress={() => navigation.navigate('Wallet')}
    >
      <Icon name="wallet-outline" size={16} />
      {wallet && (
        <AppText variant="caption" weight={700} isTabular>
          {formatRupees(wallet.balanceInr)}
        </AppText>
      )}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    pill: {
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: 14,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs + 2,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
  });
