import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { withOpacity } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';

const TEXT_COLORS = {
  answered: 'onPrimary',
  notAnswered: 'danger',
  marked: 'warning',
  answeredMarked: 'onMarked',
  notVisited: 'foregroundTertiary',
};

export function isRoundStatus(status) {
  return status === 'marked' || status === 'answeredMarked';
}

/** Fill, outline and shape each differ between statuses, so colour is never the only cue. */
export default function PaletteTile({ status, label, isSmall }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={[
        styles.tile,
        isSmall && styles.smallTile,
        styles[status],
        isRoundStatus(status) && styles.round,
      ]}
    >
      <AppText
        variant={isSmall ? 'small' : 'strong'}
        weight={700}
        color={TEXT_COLORS[status]}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </AppText>
      {status === 'answeredMarked' && (
        <View style={styles.badge}>
          <Icon name="checkmark-circle" size={15} color="success" />
        </View>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: {
      width: '100%',
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    smallTile: { width: 30, borderRadius: 8 },
    round: { borderRadius: radius.pill },
    answered: { backgroundColor: colors.primary },
    notAnswered: { borderColor: colors.danger, backgroundColor: withOpacity(colors.danger, 0.12) },
    marked: { borderColor: colors.warning, backgroundColor: withOpacity(colors.marked, 0.14) },
    answeredMarked: { backgroundColor: colors.marked },
    notVisited: { backgroundColor: colors.insetBackground },
    badge: {
      position: 'absolute',
      right: -4,
      bottom: -4,
      borderRadius: radius.pill,
      backgroundColor: colors.cardBackground,
    },
  });
