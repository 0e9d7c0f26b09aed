import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useResultDetail } from '../../api/results';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import StatRow from '../../components/StatRow';
import { getTestTitle } from '../../utils/labels';
import { formatMarks } from '../../utils/numbers';
import PercentileCard from './PercentileCard';
import PercentileFormulaSheet from './PercentileFormulaSheet';
import { NextPrizeRow, PrizeCard } from './PrizeCard';
import ShareResultSheet from './ShareResultSheet';
import SubjectChart from './SubjectChart';
import TimeChart from './TimeChart';

export function ResultSkeleton() {
  return <Skeleton heroHeight={248} cardCount={3} />;
}

function ScoreCard({ result, maxScore }) {
  const { t } = useTranslation('results');
  return (
    <ContentCard style={styles.scoreCard}>
      <StatRow
        stats={[
          {
            value: formatMarks(result.score),
            label: t('detail.ofScore', { maxScore: formatMarks(maxScore) }),
          },
          { value: result.correctCount, label: t('outcomes.correct'), color: 'success' },
          { value: result.wrongCount, label: t('outcomes.wrong'), color: 'danger' },
          { value: result.skippedCount, label: t('outcomes.skipped'), color: 'foregroundSecondary' },
        ]}
      />
      {result.voidedCount > 0 && (
        <AppText variant="caption" color="foregroundSecondary" align="center">
          {t('detail.voidedNote', { count: result.voidedCount })}
        </AppText>
      )}
    </ContentCard>
  );
}

export default function PublishedResult({ attempt }) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const query = useResultDetail(attempt.id);
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const openScreen = (name, params) => navigation.navigate(name, { attemptId: attempt.id, ...params });

  const shareButton = query.data && (
    <IconButton
      icon="share-social-outline"
      label={t('share.title')}
      onPress={() => setOpenSheetName('share')}
    />
  );
  const footer = (
    <Row>
      <ActionButton
        variant="secondary"
        label={t('solutions.title')}
        style={styles.footerButton}
        onPress={() => openScreen('Solutions')}
      />
      <ActionButton
        icon="sparkles"
        label={t('detail.report')}
        style={styles.footerButton}
        onPress={() => openScreen('PerformanceReport')}
      />
    </Row>
  );

  return (
    <Screen title={getTestTitle(attempt.test)} actions={shareButton} footer={footer}>
      <ScrollBody query={query}>
        <QueryContent query={query} skeleton={<ResultSkeleton />}>
          {(result) => (
            <>
              <PercentileCard result={result} label={t('detail.yourPercentile')} isAnimated />
              {result.prizeInr > 0 && (
                <PrizeCard prizeInr={result.prizeInr} onPress={() => navigation.navigate('Wallet')} />
              )}
              <ScoreCard result={result} maxScore={attempt.test.maxScore} />
              <SubjectChart subjects={result.subjects} hasStatistics={result.hasStatistics} />
              <RowGroup>
                {result.nextPrizeBand && <NextPrizeRow band={result.nextPrizeBand} />}
                <ListRow
                  icon="podium"
                  title={t('leaderboard.title')}
                  subtitle={t('detail.leaderboardHint')}
                  onPress={() => openScreen('Leaderboard')}
                />
                <ListRow
                  icon="list"
                  title={t('sheet.title')}
                  subtitle={t('detail.sheetHint')}
                  onPress={() => openScreen('ResponseSheet')}
                />
                <ListRow
                  icon="calculator"
                  title={t('formula.title')}
                  onPress={() => setOpenSheetName('formula')}
                />
              </RowGroup>
              <TimeChart
                questions={result.questions}
                hasStatistics={result.hasStatistics}
                onQuestionPress={(questionId) => openScreen('Solutions', { questionId })}
              />
              <PercentileFormulaSheet
                isOpen={openSheetName === 'formula'}
                result={result}
                onClose={closeSheet}
              />
              <ShareResultSheet
                isOpen={openSheetName === 'share'}
                test={attempt.test}
                result={result}
                onClose={closeSheet}
              />
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scoreCard: { paddingVertical: 14 },
  footerButton: { flex: 1 },
});
