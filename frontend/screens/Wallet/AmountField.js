import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Chip from '../../components/Chip';
import ContentCard from '../../components/ContentCard';
import FormTextField from '../../components/FormTextField';
import Row from '../../components/Row';
import { spacing } from '../../theme/metrics';
import { getFontFamily, TEXT_VARIANTS } from '../../theme/typography';
import { formatRupees } from '../../utils/numbers';
import { listQuickAmounts } from './withdrawalRules';

const MAX_AMOUNT_LENGTH = 12;

export default function AmountField({ form, wallet }) {
  const { t } = useTranslation('wallet');
  const amount = useWatch({ control: form.control, name: 'amount' });
  return (
    <ContentCard style={styles.card}>
      <FormTextField
        control={form.control}
        name="amount"
        label={t('withdraw.amount')}
        hint={t('withdraw.amountHint', { replace: wallet })}
        prefix="₹"
        placeholder="0"
        keyboardType="number-pad"
        maxLength={MAX_AMOUNT_LENGTH}
        inputStyle={styles.input}
      />
      <Row wraps style={{ rowGap: 0 }}>
        {listQuickAmounts(wallet.balanceInr).map((amountInr) => (
          <Chip
            key={amountInr}
            role="radio"
            label={
              amountInr === wallet.balanceInr
                ? t('withdraw.wholeBalance', { amountInr })
                : formatRupees(amountInr)
            }
            isSelected={amount === String(amountInr)}
            onPress={() =>
              form.setValue('amount', String(amountInr), { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </Row>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  input: {
    fontSize: TEXT_VARIANTS.title.fontSize,
    fontFamily: getFontFamily('', TEXT_VARIANTS.title.weight),
  },
});
