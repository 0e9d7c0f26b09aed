import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../api/queryClient';
import { spacing } from '../theme/metrics';
import { useThemedStyles } from '../theme/useColors';
import Notice from './Notice';
import { StackHeader } from './ScreenHeader';

/**
 * The frame of every screen: safe areas, header, offline banner, and a footer that stays above the keyboard.
 * `title` and `actions` make a `StackHeader`; `header` replaces it. `offlineMessage={null}` hides the banner.
 */
export default function Screen({ title, actions, header, footer, offlineMessage, children }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    // The keyboard covers the bottom inset, so the offset removes that much of the padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <View style={{ paddingTop: insets.top }}>
        {header ?? (title !== undefined && <StackHeader title={title} actions={actions} />)}
      </View>
      {!isOnline && offlineMessage !== null && (
        <View style={styles.banner}>
          <Notice
            isBanner
            tone="warning"
            icon="cloud-offline-outline"
            message={offlineMessage ?? t('offline.banner')}
          />
        </View>
      )}
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    banner: { marginBottom: spacing.sm },
    body: { flex: 1 },
    footer: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      gap: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
  });
