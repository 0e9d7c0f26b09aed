import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/metrics';
import AppText from '../AppText';
import Touchable from '../Touchable';

const MAX_HEIGHT = 320;

export default function Figure({ block, availableWidth, onPress }) {
  const { t } = useTranslation('richText');
  const label = block.alt || t('figure');
  if (!block.uri) {
    return (
      <AppText variant="caption" color="foregroundSecondary">
        {t('figureUnavailable', { label })}
      </AppText>
    );
  }

  const scale = Math.min(1, availableWidth / block.width, MAX_HEIGHT / block.height);
  const size = { width: block.width * scale, height: block.height * scale };
  // A figure of a live paper must not be written to the disk cache.
  const image = <Image source={{ uri: block.uri }} cachePolicy="memory" style={size} />;
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={styles.frame}>
        {image}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('enlargeFigure')}
      style={styles.frame}
      onPress={() => onPress(block)}
    >
      {image}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radius.control / 2, overflow: 'hidden' },
});
