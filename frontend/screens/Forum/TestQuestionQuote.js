import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDiscussedQuestion } from '../../api/forum';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ImageViewer from '../../components/ImageViewer';
import QueryContent from '../../components/QueryContent';
import RichText from '../../components/RichText';
import Row from '../../components/Row';
import Skeleton from '../../components/Skeleton';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import { OPTION_LETTERS } from '../../utils/answerKeys';
import { getTestTitle } from '../../utils/labels';

const FONT_SIZE = 14;

/** The published test question that `reference` (`{ testId, testQuestionId }`) names. */
export default function TestQuestionQuote({ reference, hasSolutionLink }) {
  const { t, i18n } = useTranslation('forum');
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const query = useDiscussedQuestion(reference);
  const [figure, setFigure] = useState(null);

  function renderQuestion(question) {
    const { text, options } = question.content[i18n.language] ?? Object.values(question.content)[0];
    const solutionParams = { attemptId: question.attemptId, questionId: reference.testQuestionId };
    return (
      <View style={styles.quote}>
        <AppText variant="caption" weight={600} color="primaryForeground">
          {`${getTestTitle(question)} · ${t('questionNumber', { number: question.number })}`}
        </AppText>
        <RichText value={text} fontSize={FONT_SIZE} onFigurePress={setFigure} />
        {options.map((option, index) => (
          <Row key={OPTION_LETTERS[index]}>
            <AppText variant="caption" weight={700} color="foregroundTertiary">
              {OPTION_LETTERS[index]}
            </AppText>
            <View style={styles.option}>
              <RichText value={option} fontSize={FONT_SIZE} color="foregroundSecondary" />
            </View>
          </Row>
        ))}
        {hasSolutionLink && question.attemptId && (
          <ActionButton
            isCompact
            variant="secondary"
            label={t('viewSolution')}
            onPress={() => navigation.navigate('Solutions', solutionParams)}
          />
        )}
        <ImageViewer source={figure} onClose={() => setFigure(null)} />
      </View>
    );
  }

  return (
    <QueryContent query={query} skeleton={<Skeleton heroHeight={120} cardCount={0} />}>
      {renderQuestion}
    </QueryContent>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    quote: {
      padding: spacing.md,
      gap: spacing.sm,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.insetBackground,
    },
    option: { flex: 1 },
  });
