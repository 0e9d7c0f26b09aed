import { StyleSheet } from 'react-native';

import { withOpacity } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useThemedStyles } from '../theme/useColors';
import IconButton from './IconButton';

const BUTTON_SIZE = 56;
/** The bottom padding that keeps a list's last item clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

export default function FloatingButton(iconButtonProps) {
  const styles = useThemedStyles(createStyles);
  return <IconButton color="onPrimary" size={24} style={styles.button} {...iconButtonProps} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.lg,
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
      borderRadius: radius.card,
      backgroundColor: colors.primary,
      boxShadow: `0 4px 12px ${withOpacity(colors.backdrop, 0.3)}`,
    },
  });
