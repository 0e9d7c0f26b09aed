import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import AppText from '../../components/AppText';
import RichText from '../../components/RichText';
import Touchable from '../../components/Touchable';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

const LONG_TEXT_LENGTH = 500;
const LONG_TEXT_LINE_COUNT = 12;
const COLLAPSED_HEIGHT = 240;
const FADE_HEIGHT = 40;

function BottomFade() {
  const { cardBackground } = useColors();
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height={FADE_HEIGHT} style={styles.fade}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={cardBackground} stopOpacity={0} />
          <Stop offset="1" stopColor={cardBackground} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** The text of a post in a list, where a long one is clipped. */
export default function CollapsibleBody({ post, onPress }) {
  const { t } = useTranslation('community');
  const isLong = post.text.length > LONG_TEXT_LENGTH || post.text.split('\n').length > LONG_TEXT_LINE_COUNT;
  return (
    <Touchable onPress={onPress} style={styles.body}>
      <View style={isLong && styles.collapsedText}>
        <RichText value={post.body} />
        {isLong && <BottomFade />}
      </View>
      {isLong && (
        <AppText variant="strong" color="primaryForeground">
          {t('readMore')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs },
  collapsedText: { maxHeight: COLLAPSED_HEIGHT, overflow: 'hidden' },
  fade: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
});
