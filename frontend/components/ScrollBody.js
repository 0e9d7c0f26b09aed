import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../theme/metrics';
import useQueryRefresh from './useQueryRefresh';

// The footer of a `Screen` and a field's error text both lie between the caret and the keyboard.
const CARET_CLEARANCE = 128;

/** The scrolling, padded body of a `Screen`. With a `query` it refreshes on pull and on focus. */
export default function ScrollBody({ query, contentStyle, ...scrollViewProps }) {
  const refreshControl = useQueryRefresh(query);
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      disableScrollOnKeyboardHide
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
