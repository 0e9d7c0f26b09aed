import { StyleSheet, View } from 'react-native';

import { getToneColors, TONE_TOKENS, withOpacity } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useColors, useThemedStyles } from '../theme/useColors';
import { OPTION_LETTERS } from '../utils/answerKeys';
import AppText from './AppText';
import Row from './Row';

/** One lettered option of a question. `isSelected` shows the choice in a test, and `tone` a verdict after it. */
export default function AnswerOption({ index, isSelected, tone, trailing, children }) {
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const toneColors = tone && getToneColors(colors, tone);
  return (
    <Row
      gap={spacing.md}
      style={[
        styles.option,
        isSelected && styles.selectedOption,
        tone && { borderColor: toneColors.color, backgroundColor: toneColors.tint },
      ]}
    >
      <View style={[styles.letter, isSelected && styles.selectedLetter]}>
        <AppText
          variant="caption"
          weight={700}
          color={isSelected ? 'onPrimary' : TONE_TOKENS[tone ?? 'neutral']}
          allowFontScaling={false}
        >
          {OPTION_LETTERS[index]}
        </AppText>
      </View>
      <View style={styles.content}>{children}</View>
      {trailing}
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    option: {
      minHeight: 58,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
    selectedOption: { borderColor: colors.primary, backgroundColor: withOpacity(colors.primary, 0.16) },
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
