import { isSameMonth } from 'date-fns/isSameMonth';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import { TONE_TOKENS } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import { formatDate } from '../../utils/dates';

/**
 * Shows `items[index]` as one slice of its month's card, so that a virtualised list needs no sections.
 * `status` is an optional label below the amount, in the colour of `tone`.
 */
export default function MonthGroupedRow({ items, index, detail, amount, amountColor, status, ...rowProps }) {
  useTranslation();
  const styles = useThemedStyles(createStyles);
  const { createdAt } = items[index];
  const isInMonth = (item) => item !== undefined && isSameMonth(item.createdAt, createdAt);
  const isFirstOfMonth = !isInMonth(items[index - 1]);
  const isLastOfMonth = !isInMonth(items[index + 1]);
  const trailing = (
    <View style={styles.amount}>
      <AppText variant="strong" weight={700} color={amountColor} isTabular numberOfLines={1}>
        {amount}
      </AppText>
      {status ? (
        <AppText variant="small" color={TONE_TOKENS[rowProps.tone]} align="right" style={styles.status}>
          {status}
        </AppText>
      ) : null}
    </View>
  );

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
          subtitle={[formatDate(createdAt, 'dayMonth'), detail].filter(Boolean).join(' · ')}
          trailing={trailing}
          {...rowProps}
        />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    amount: { alignItems: 'flex-end' },
    status: { maxWidth: 76 },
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
