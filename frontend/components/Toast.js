import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAuthStore } from '../stores/authStore';
import { hideToast, useToastStore } from '../stores/toastStore';
import { withOpacity } from '../theme/colors';
import { MOTION_DURATION_MS, radius, spacing } from '../theme/metrics';
import { useThemedStyles } from '../theme/useColors';
import Notice from './Notice';
import useAnnouncement from './useAnnouncement';

const VISIBLE_DURATION_MS = 4000;
const HEADER_CLEARANCE = 76;
const FOOTER_CLEARANCE = 92;

export default function Toast() {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const isSignedIn = useAuthStore((state) => state.token !== null);
  // `Notice` announces an error itself.
  useAnnouncement(toast?.tone === 'success' ? toast.message : null);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  // The sign-in form fills the bottom of its screen.
  const position = isSignedIn
    ? { bottom: insets.bottom + FOOTER_CLEARANCE }
    : { top: insets.top + HEADER_CLEARANCE };
  return (
    <KeyboardStickyView
      enabled={isSignedIn}
      offset={{ opened: insets.bottom }}
      style={[styles.anchor, position]}
    >
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.toast}>
        <Notice tone={toast.tone} message={toast.message} />
      </Animated.View>
    </KeyboardStickyView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    anchor: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
    toast: {
      borderRadius: radius.control,
      backgroundColor: colors.cardBackground,
      boxShadow: `0 6px 20px ${withOpacity(colors.backdrop, 0.25)}`,
    },
  });
