import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import { formatDate, formatDuration } from '../../utils/dates';
import { getTestTitle } from '../../utils/labels';

/** A test's date, title and schedule. Takes the props of `ListRow`. */
export default function TestRow({ test, ...rowProps }) {
  const styles = useThemedStyles(createStyles);
  // A non-breaking space keeps the number with its unit.
  const duration = formatDuration(test.durationMin).replace(/ /g, '\u00a0');
  const dateTile = (
    <View style={styles.dateTile}>
      <AppText variant="section" weight={800} isTabular>
        {formatDate(test.startAt, 'day')}
      </AppText>
      <AppText variant="label" color="foregroundTertiary">
        {formatDate(test.startAt, 'month')}
      </AppText>
    </View>
  );
  return (
    <ListRow
      leading={dateTile}
      title={getTestTitle(test)}
      subtitle={[test.exam, formatDate(test.startAt, 'weekdayTime'), duration].join(' · ')}
      {...rowProps}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    dateTile: {
      minWidth: 48,
      minHeight: 52,
      padding: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      backgroundColor: colors.insetBackground,
    },
  });
