import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildImageSource } from '../../api/uploads';
import ImageViewer from '../../components/ImageViewer';
import Touchable from '../../components/Touchable';
import { MOTION_DURATION_MS, radius } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';

// An upright camera photo is shown whole.
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 3;

/** A cropped preview that opens the whole image. Renders nothing while `image` is null. */
export default function AttachedImage({ image }) {
  const { t } = useTranslation('community');
  const styles = useThemedStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  if (!image) return null;

  const source = buildImageSource(image.url);
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, image.width / image.height));
  return (
    <>
      <Touchable
        aria-label={t('photo.open')}
        onPress={() => setIsOpen(true)}
        style={[styles.frame, { aspectRatio }]}
      >
        <Image source={source} recyclingKey={image.id} transition={MOTION_DURATION_MS} style={styles.image} />
      </Touchable>
      <ImageViewer source={isOpen ? source : null} onClose={() => setIsOpen(false)} />
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: {
      width: '100%',
      overflow: 'hidden',
      borderRadius: radius.control,
      backgroundColor: colors.insetBackground,
    },
    image: { flex: 1 },
  });
