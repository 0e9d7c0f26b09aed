import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { withOpacity } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useThemedStyles } from '../theme/useColors';
import ActionButton from './ActionButton';
import AppText from './AppText';
import IconButton from './IconButton';
import { useZoomGesture } from './useZoomGesture';

const ZOOM_STEP = 1.6;

function ViewerContent({ source, onClose }) {
  const { t } = useTranslation('richText');
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { gesture, animatedStyle, zoomBy } = useZoomGesture(useWindowDimensions());
  const [hasFailed, setHasFailed] = useState(false);
  const buttonProps = { color: 'onPrimary', style: styles.button };

  return (
    // On Android a modal is a separate window, which needs its own gesture root.
    <GestureHandlerRootView style={styles.backdrop}>
      {hasFailed ? (
        <View role="alert" style={styles.failure}>
          <AppText color="onPrimary" align="center">
            {t('viewer.loadFailed')}
          </AppText>
          <ActionButton label={t('viewer.retry')} onPress={() => setHasFailed(false)} />
        </View>
      ) : (
        <>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.fill}>
              <Animated.View style={[styles.imageLayer, animatedStyle]}>
                <Image
                  accessible
                  accessibilityLabel={source.alt || t('viewer.image')}
                  source={{ uri: source.uri, headers: source.headers }}
                  contentFit="contain"
                  allowDownscaling={false}
                  cachePolicy="memory"
                  style={styles.fill}
                  onError={() => setHasFailed(true)}
                />
              </Animated.View>
            </View>
          </GestureDetector>
          <View style={[styles.toolbar, { bottom: insets.bottom + spacing.xl }]}>
            <IconButton
              icon="remove"
              label={t('viewer.zoomOut')}
              onPress={() => zoomBy(1 / ZOOM_STEP)}
              {...buttonProps}
            />
            <IconButton
              icon="add"
              label={t('viewer.zoomIn')}
              onPress={() => zoomBy(ZOOM_STEP)}
              {...buttonProps}
            />
          </View>
        </>
      )}
      <View style={[styles.toolbar, { top: insets.top + spacing.md }]}>
        <IconButton icon="close" label={t('viewer.close')} onPress={onClose} {...buttonProps} />
      </View>
    </GestureHandlerRootView>
  );
}

/** A full-screen, zoomable image. `source` is `{ uri, headers?, alt? }`, or null while closed. */
export default function ImageViewer({ source, onClose }) {
  if (!source) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ViewerContent source={source} onClose={onClose} />
    </Modal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
    fill: { flex: 1 },
    imageLayer: { flex: 1, pointerEvents: 'none' },
    failure: { flex: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
    toolbar: { position: 'absolute', right: spacing.lg, flexDirection: 'row', gap: spacing.md },
    button: {
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: withOpacity(colors.onPrimary, 0.3),
      backgroundColor: withOpacity(colors.backdrop, 0.7),
    },
  });
