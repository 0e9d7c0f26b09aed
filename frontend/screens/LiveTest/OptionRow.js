import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import RichText from '../../components/RichText';
import Touchable from '../../components/Touchable';
import { withOpacity } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import { OPTION_LETTERS } from '../../utils/answerKeys';

export default function OptionRow({ index, value, fontSize, isSelected, onPress, onFigurePress }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={[styles.letter, isSelected && styles.selectedLetter]}>
        <AppText variant="caption" weight={700} color={isSelected ? 'onPrimary' : 'foregroundSecondary'}>
          {OPTION_LETTERS[index]}
        </AppText>
      </View>
      <View style={styles.content}>
        {/* The first tap on a figure chooses its option, and the next one zooms it. */}
        <RichText value={value} fontSize={fontSize} onFigurePress={isSelected ? onFigurePress : undefined} />
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      minHeight: 58,
      paddingHorizontal: 14,
      paddingVertical: 10,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
    selectedRow: { borderColor: colors.primary, backgroundColor: withOpacity(colors.primary, 0.16) },
    letter: {
      width: 30,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.insetBackground,
    },
    selectedLetter: { backgroundColor: colors.primary },
    content: { flex: 1 },
  });
