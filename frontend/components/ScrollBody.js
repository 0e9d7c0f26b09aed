import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import useQueryRefresh from './useQueryRefresh';

/** The scrolling, padded body of a `Screen`. With a `query` it refreshes on pull and on focus. */
export default function ScrollBody({ query, contentStyle, ...scrollViewProps }) {
  const refreshControl = useQueryRefresh(query);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
    gap: spacing.md,
  },
});
