import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../theme/metrics';
import { useThemedStyles } from '../theme/useColors';
import AppText from './AppText';

function Backdrop(backdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('actions.close')}
    />
  );
}

function OpenSheet({ title, onClose, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  // The modal renders in a portal, outside the screen that opened it.
  const navigation = use(NavigationContext);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    // A sheet avoids the keyboard only for an input of its own.
    Keyboard.dismiss();
    modalRef.current.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current.dismiss();
      return true;
    });
    return () => {
      isMounted.current = false;
      backSubscription.remove();
    };
  }, []);

  // A link or a notification can open another screen, which the portal would cover.
  useEffect(() => navigation?.addListener('blur', () => modalRef.current?.dismiss()), [navigation]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.xxl}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      // Unmounting also dismisses the modal, which must not close a sheet that has replaced this one.
      onDismiss={() => isMounted.current && onClose()}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-modal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.xl }}
      >
        <NavigationContext value={navigation}>
          {title ? (
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
          ) : null}
          {children}
        </NavigationContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet that fits its content. `onClose` reports a swipe, a backdrop tap or Android's Back. */
export default function Sheet({ isOpen, ...sheetProps }) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

const createStyles = (colors) =>
  StyleSheet.create({
    background: {
      borderRadius: 0,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.cardBackground,
    },
    handle: { width: 40, backgroundColor: colors.outline },
    content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, gap: spacing.md },
  });
