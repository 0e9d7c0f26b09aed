import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import RichText from '../../components/RichText';
import Row from '../../components/Row';
import { getToneColors, TONE_TOKENS } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useColors, useThemedStyles } from '../../theme/useColors';
import { OPTION_LETTERS } from '../../utils/answerKeys';
import { getAnswerLabel, getKeyLabel, OUTCOME_APPEARANCES } from './answerLabels';

/** Returns the tone, icon and caption key of an option that is chosen or accepted, and null otherwise. */
function getOptionMark(row, choice) {
  const isChosen = row.choice === choice;
  const isAccepted = !row.key.isVoided && row.key.acceptedChoices.includes(choice);
  if (isAccepted) {
    return { ...OUTCOME_APPEARANCES.correct, caption: isChosen ? 'yourCorrectAnswer' : 'correctAnswer' };
  }
  return isChosen ? { ...OUTCOME_APPEARANCES[row.outcome], caption: 'yourAnswer' } : null;
}

function ReviewedOption({ letter, value, mark, onFigurePress }) {
  const { t } = useTranslation('results');
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const toneColors = mark && getToneColors(colors, mark.tone);

  return (
    <Row
      gap={spacing.md}
      style={[styles.option, mark && { borderColor: toneColors.color, backgroundColor: toneColors.tint }]}
    >
      <View style={styles.letter}>
        <AppText
          variant="caption"
          weight={700}
          color={TONE_TOKENS[mark?.tone ?? 'neutral']}
          allowFontScaling={false}
        >
          {letter}
        </AppText>
      </View>
      <View style={styles.content}>
        <RichText value={value} onFigurePress={onFigurePress} />
        {mark && (
          <AppText variant="small" color={TONE_TOKENS[mark.tone]}>
            {t(`solutions.${mark.caption}`)}
          </AppText>
        )}
      </View>
      {mark && <Icon name={mark.icon} size={22} color={TONE_TOKENS[mark.tone]} />}
    </Row>
  );
}

export default function ReviewedAnswer({ row, options, onFigurePress }) {
  const { t } = useTranslation('results');

  if (row.type === 'numeric') {
    return (
      <ContentCard>
        <DetailRow
          label={t('solutions.yourAnswer')}
          value={getAnswerLabel(row)}
          color={TONE_TOKENS[OUTCOME_APPEARANCES[row.outcome].tone]}
        />
        <Divider />
        <DetailRow label={t('solutions.correctAnswer')} value={getKeyLabel(row.key)} color="success" />
      </ContentCard>
    );
  }
  return options.map((value, choice) => (
    <ReviewedOption
      key={choice}
      letter={OPTION_LETTERS[choice]}
      value={value}
      mark={getOptionMark(row, choice)}
      onFigurePress={onFigurePress}
    />
  ));
}

const createStyles = (colors) =>
  StyleSheet.create({
    option: {
      minHeight: 54,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
    letter: {
      width: 30,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.insetBackground,
    },
    content: { flex: 1 },
  });
