import { isSameMonth } from 'date-fns/isSameMonth';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import { formatDate } from '../../utils/dates';
import { formatSignedRupees } from '../../utils/numbers';
import { describeTransaction } from './descriptions';

/** One slice of a month's card. The `previous` and `next` transactions decide where that card starts and ends. */
export default function TransactionRow({ transaction, previous, next, onPress }) {
  useTranslation();
  const styles = useThemedStyles(createStyles);
  const { createdAt, amountInr } = transaction;
  const { icon, tone, title, subject, amountColor } = describeTransaction(transaction);
  const isFirstOfMonth = !previous || !isSameMonth(previous.createdAt, createdAt);
  const isLastOfMonth = !next || !isSameMonth(next.createdAt, createdAt);

  return (
    <View>
      {isFirstOfMonth && (
        <AppText variant="label" color="foregroundTertiary" role="heading" style={styles.month}>
          {formatDate(createdAt, 'monthYear')}
        </AppText>
      )}
      <View style={[styles.slice, isFirstOfMonth && styles.firstSlice, isLastOfMonth && styles.lastSlice]}>
        {!isFirstOfMonth && <Divider />}
        <ListRow
          icon={icon}
          tone={tone}
          title={title}
          subtitle={[formatDate(createdAt, 'dayMonth'), subject].filter(Boolean).join(' · ')}
          onPress={onPress}
          trailing={
            <AppText variant="strong" weight={700} color={amountColor} isTabular numberOfLines={1}>
              {formatSignedRupees(amountInr)}
            </AppText>
          }
        />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    month: { marginBottom: spacing.md },
    slice: {
      paddingHorizontal: spacing.lg,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
    firstSlice: {
      paddingTop: spacing.xs,
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastSlice: {
      marginBottom: spacing.lg,
      paddingBottom: spacing.xs,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  });
