import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSolution } from '../../api/solutions';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ContentCard from '../../components/ContentCard';
import ImageViewer from '../../components/ImageViewer';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import RichText from '../../components/RichText';
import Row from '../../components/Row';
import Skeleton from '../../components/Skeleton';
import StatRow from '../../components/StatRow';
import StatusTag from '../../components/StatusTag';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { TEXT_VARIANTS } from '../../theme/typography';
import { getSyllabusLabel } from '../../utils/labels';
import { formatSignedMarks } from '../../utils/numbers';
import { formatSeconds, getKeyLabel, OUTCOME_APPEARANCES, selectLanguage } from './answerLabels';
import ChallengeSection from './ChallengeSection';
import ReviewedAnswer from './ReviewedAnswer';

function QuestionHeading({ row, questionCount }) {
  const { t } = useTranslation('results');
  return (
    <View>
      <Row justify="space-between" wraps>
        <AppText variant="label" color="primaryForeground" role="heading">
          {t('solutions.questionOf', { number: row.number, total: questionCount })}
        </AppText>
        <StatusTag
          {...OUTCOME_APPEARANCES[row.outcome]}
          label={`${t(`outcomes.${row.outcome}`)} · ${formatSignedMarks(row.marks)}`}
        />
      </Row>
      <AppText variant="caption" color="foregroundSecondary">
        {[row.subject, row.topic].filter(Boolean).map(getSyllabusLabel).join(' · ')}
      </AppText>
    </View>
  );
}

function CorrectionNotice({ correction }) {
  const { t } = useTranslation('results');
  const { previousKey, correctedKey, reason } = correction;
  const message = t(correctedKey.isVoided ? 'corrections.voided' : 'corrections.changed', {
    previous: getKeyLabel(previousKey),
    corrected: getKeyLabel(correctedKey),
  });
  return <Notice icon="key" message={`${message} ${reason}`} />;
}

function QuestionStatistics({ row }) {
  const { t } = useTranslation('results');
  const stats = [
    { value: formatSeconds(row.timeSpentSec), label: t('solutions.yourTime') },
    row.medianTimeSec !== null && {
      value: formatSeconds(row.medianTimeSec),
      label: t('solutions.medianTime'),
    },
    row.correctShare !== null && {
      value: `${Math.round(row.correctShare * 100)}%`,
      label: t('solutions.gotItRight'),
    },
  ].filter(Boolean);
  return (
    <ContentCard>
      <StatRow stats={stats} />
    </ContentCard>
  );
}

/** One question with the student's answer, the key and the worked solution. */
export default function QuestionReview({
  attemptId,
  sheet,
  row,
  challengeDrafts,
  language,
  onLanguageChange,
}) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const query = useSolution(attemptId, row.questionId);
  const [figure, setFigure] = useState(null);

  function renderQuestion({ content, solution }) {
    const shownLanguage = selectLanguage(content, language);
    const otherLanguage = Object.keys(content).find((code) => code !== shownLanguage);
    const { text, options } = content[shownLanguage];
    const workedSolution = [solution[shownLanguage], ...Object.values(solution)].find(
      (nodes) => nodes?.length,
    );
    return (
      <>
        <RichText value={text} fontSize={TEXT_VARIANTS.question.fontSize} onFigurePress={setFigure} />
        <ReviewedAnswer row={row} options={options} onFigurePress={setFigure} />
        {sheet.isProvisional && <Notice tone="warning" icon="key" message={t('solutions.provisionalKey')} />}
        {row.corrections.map((correction, index) => (
          <CorrectionNotice key={index} correction={correction} />
        ))}
        <ContentCard
          title={t('solutions.solution')}
          accessory={
            otherLanguage && (
              <Chip
                icon="language"
                label={LANGUAGE_NAMES[otherLanguage]}
                onPress={() => onLanguageChange(otherLanguage)}
              />
            )
          }
        >
          {workedSolution ? (
            <RichText value={workedSolution} onFigurePress={setFigure} />
          ) : (
            <AppText color="foregroundSecondary">{t('solutions.noSolution')}</AppText>
          )}
        </ContentCard>
      </>
    );
  }

  function openForum() {
    navigation.navigate('AskQuestion', {
      testId: sheet.test.id,
      questionId: row.questionId,
      subject: row.subject,
    });
  }

  return (
    <>
      <QuestionHeading row={row} questionCount={sheet.rows.length} />
      <QueryContent query={query} skeleton={<Skeleton heroHeight={96} />}>
        {renderQuestion}
      </QueryContent>
      <QuestionStatistics row={row} />
      <ChallengeSection attemptId={attemptId} sheet={sheet} row={row} drafts={challengeDrafts} />
      {!sheet.isProvisional && (
        <ActionButton
          variant="secondary"
          icon="chatbubbles-outline"
          label={t('solutions.discuss')}
          onPress={openForum}
        />
      )}
      {figure && <ImageViewer source={figure} onClose={() => setFigure(null)} />}
    </>
  );
}
