import { StyleSheet, View } from 'react-native';

import { radius } from '../theme/metrics';
import { useThemedStyles } from '../theme/useColors';
import AppText from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count. Renders nothing for 0. */
export default function CountBadge({ count, style }) {
  const styles = useThemedStyles(createStyles);
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="small" weight={700} color="onPrimary" allowFontScaling={false} numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    badge: {
      minWidth: 18,
      height: 18,
      paddingHorizontal: 5,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
  });
