import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useExpertProfile } from '../../api/tests';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ContentCard from '../../components/ContentCard';
import QueryContent from '../../components/QueryContent';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import StatRow from '../../components/StatRow';
import StatusTag from '../../components/StatusTag';
import { spacing } from '../../theme/metrics';
import { getSyllabusLabel, getUserName } from '../../utils/labels';
import { formatCount } from '../../utils/numbers';
import TestRow from './TestRow';

function ExpertDetails({ expert, onOpenTest }) {
  const { t } = useTranslation('tests');
  const stats = [
    { value: formatCount(expert.questionCount), label: t('expert.questions') },
    { value: formatCount(expert.testCount), label: t('expert.tests') },
    { value: expert.subjects.length, label: t('expert.subjects') },
  ];
  return (
    <>
      <View style={styles.identity}>
        <Avatar user={expert} size={80} />
        <AppText variant="title" role="heading" align="center">
          {getUserName(expert)}
        </AppText>
        {expert.credentials ? (
          <AppText color="foregroundSecondary" align="center">
            {expert.credentials}
          </AppText>
        ) : null}
        <Row justify="center" wraps>
          {expert.subjects.map((subject) => (
            <StatusTag key={subject} tone="primary" label={getSyllabusLabel(subject)} />
          ))}
        </Row>
      </View>
      <ContentCard>
        <StatRow stats={stats} />
      </ContentCard>
      {expert.biography ? (
        <ContentCard title={t('expert.about')}>
          <AppText color="foregroundSecondary">{expert.biography}</AppText>
        </ContentCard>
      ) : null}
      {expert.recentTests.length > 0 && (
        <RowGroup label={t('expert.recentTests')}>
          {expert.recentTests.map((test) => (
            <TestRow key={test.id} test={test} onPress={() => onOpenTest(test.id)} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export default function ExpertProfileScreen({ navigation, route }) {
  const { t } = useTranslation('tests');
  const expertQuery = useExpertProfile(route.params.expertId);
  const openTest = (testId) => navigation.push('TestDetail', { testId });
  return (
    <Screen title={t('expert.title')}>
      <ScrollBody query={expertQuery}>
        <QueryContent query={expertQuery} skeleton={<Skeleton heroHeight={200} cardCount={3} />}>
          {(expert) => <ExpertDetails expert={expert} onOpenTest={openTest} />}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: spacing.sm, alignItems: 'center', gap: spacing.sm },
});
