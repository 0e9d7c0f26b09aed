import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePerformanceReport, useRetryPerformanceReport } from '../../api/insights';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import ErrorNotice from '../../components/ErrorNotice';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import { useColors } from '../../theme/useColors';
import { formatPercentile } from '../../utils/numbers';
import FindingsCard from './FindingsCard';
import InsightLabel from './InsightLabel';
import SubjectsCard from './SubjectsCard';
import TipsCard from './TipsCard';
import { MasteryCard, TopicsCard } from './TopicCards';

function SummaryCard({ content }) {
  const { t } = useTranslation('insights');
  const { summary, percentile, reachablePercentile } = content;
  const values = { actual: formatPercentile(percentile), reachable: formatPercentile(reachablePercentile) };
  return (
    <ContentCard variant="insight">
      <InsightLabel label={t('report.nextStep')} />
      <AppText variant="heading">{summary.title}</AppText>
      <AppText color="insightForeground">{summary.body}</AppText>
      {reachablePercentile > percentile && (
        <Row accessible wraps justify="space-between" aria-label={t('report.reachableLabel', values)}>
          <AppText variant="caption" color="insightForeground">
            {t('report.reachable')}
          </AppText>
          <Row gap={6}>
            <AppText variant="strong" color="insightForeground">
              {values.actual}
            </AppText>
            <Icon name="arrow-forward" size={16} color="insightForeground" />
            <AppText variant="title">{values.reachable}</AppText>
          </Row>
        </Row>
      )}
    </ContentCard>
  );
}

function ReadyReport({ content, onOpenQuestion }) {
  const { t } = useTranslation('insights');
  const { findings, subjectStats, units } = content;
  return (
    <>
      <SummaryCard content={content} />
      {units.length > 0 && <TopicsCard weakUnits={content.weakUnits} strongUnits={content.strongUnits} />}
      <TipsCard tips={content.tips} onOpenQuestion={onOpenQuestion} />
      {findings.length > 0 && <FindingsCard findings={findings} onOpenQuestion={onOpenQuestion} />}
      {subjectStats.length > 0 && <SubjectsCard subjectStats={subjectStats} />}
      {units.length > 0 && (
        <MasteryCard units={units} subjects={subjectStats.map(({ subject }) => subject)} />
      )}
      {!content.hasPeerComparison && <Notice message={t('report.fewParticipants')} />}
    </>
  );
}

function GeneratingReport() {
  const { t } = useTranslation('insights');
  const colors = useColors();
  return (
    <>
      <ContentCard variant="insight" aria-live="polite">
        <InsightLabel
          label={t('report.nextStep')}
          accessory={<ActivityIndicator aria-hidden color={colors.insightForeground} />}
        />
        <AppText variant="heading">{t('report.generating')}</AppText>
        <AppText color="insightForeground">{t('report.generatingHint')}</AppText>
      </ContentCard>
      <Skeleton cardCount={2} lineCount={4} />
    </>
  );
}

export default function PerformanceReportScreen({ navigation, route }) {
  const { t, i18n } = useTranslation('insights');
  const { attemptId } = route.params;
  const query = usePerformanceReport(attemptId, i18n.language);
  const retry = useRetryPerformanceReport(attemptId, i18n.language);
  const openQuestion = (questionId) => navigation.navigate('Solutions', { attemptId, questionId });

  const renderReport = ({ status, content }) => {
    if (status === 'ready') return <ReadyReport content={content} onOpenQuestion={openQuestion} />;
    if (status === 'generating' || retry.isPending) return <GeneratingReport />;
    return (
      <>
        <ErrorNotice error={retry.error} />
        <EmptyPlaceholder
          icon="sparkles"
          tone="insight"
          title={t('report.failed')}
          message={t('report.failedHint')}
          actionLabel={t('actions.retry')}
          onAction={() => retry.mutate()}
        />
      </>
    );
  };

  return (
    <Screen title={t('report.title')}>
      <ScrollBody query={query}>
        <QueryContent query={query} skeleton={<Skeleton heroHeight={180} cardCount={2} lineCount={4} />}>
          {renderReport}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
