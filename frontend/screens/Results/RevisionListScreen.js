import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRevisionList, useRevisionSubjects } from '../../api/solutions';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Divider from '../../components/Divider';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import FilterChips from '../../components/FilterChips';
import Icon from '../../components/Icon';
import PagedList from '../../components/PagedList';
import RichText from '../../components/RichText';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import StatusTag from '../../components/StatusTag';
import { getSyllabusLabel, getTestTitle } from '../../utils/labels';
import { selectLanguage } from './answerLabels';

function BookmarkCard({ bookmark, onPress }) {
  const { t, i18n } = useTranslation('results');
  const testTitle = getTestTitle({ title: bookmark.testTitle, titleHi: bookmark.testTitleHi });
  return (
    <ContentCard onPress={onPress}>
      <Row wraps>
        <StatusTag tone="primary" label={getSyllabusLabel(bookmark.subject)} />
        {bookmark.topic ? <StatusTag label={getSyllabusLabel(bookmark.topic)} /> : null}
      </Row>
      <RichText value={bookmark.text[selectLanguage(bookmark.text, i18n.language)]} />
      <Divider />
      <Row>
        <AppText variant="caption" color="foregroundSecondary" style={styles.source}>
          {`${testTitle} · ${t('solutions.question', { number: bookmark.number })}`}
        </AppText>
        <Icon name="chevron-forward" size={18} color="foregroundTertiary" />
      </Row>
    </ContentCard>
  );
}

export default function RevisionListScreen({ navigation }) {
  const { t } = useTranslation('results');
  const [selectedSubject, setSelectedSubject] = useState(undefined);
  const subjects = useRevisionSubjects().data ?? [];
  // Removing the last bookmark of a subject also removes its filter.
  const subject = subjects.includes(selectedSubject) ? selectedSubject : undefined;
  const query = useRevisionList(subject);

  const subjectChips = subjects.length > 1 && (
    <FilterChips
      value={subject}
      onChange={setSelectedSubject}
      options={[
        { value: undefined, label: t('solutions.filters.all') },
        ...subjects.map((value) => ({ value, label: getSyllabusLabel(value) })),
      ]}
    />
  );

  return (
    <Screen title={t('revision.title')}>
      <PagedList
        query={query}
        header={subjectChips}
        skeleton={<Skeleton lineCount={2} />}
        keyExtractor={({ attemptId, questionId }) => `${attemptId}:${questionId}`}
        renderItem={({ item }) => (
          <BookmarkCard
            bookmark={item}
            onPress={() =>
              navigation.navigate('Solutions', { attemptId: item.attemptId, questionId: item.questionId })
            }
          />
        )}
        empty={
          <EmptyPlaceholder
            icon="bookmark"
            title={t('revision.emptyTitle')}
            message={t('revision.emptyMessage')}
            actionLabel={t('revision.openResults')}
            onAction={() => navigation.popTo('Tabs', { screen: 'Results' })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  source: { flex: 1 },
});
