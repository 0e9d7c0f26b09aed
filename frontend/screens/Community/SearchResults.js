import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSearch } from '../../api/search';
import ContentCard from '../../components/ContentCard';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PagedList from '../../components/PagedList';
import UserRow from '../../components/UserRow';
import { getSyllabusLabel } from '../../utils/labels';
import QuestionList from '../Forum/QuestionList';
import PostList from './PostList';

function UserList(listProps) {
  const navigation = useNavigation();
  const renderUser = ({ item: user }) => (
    <ContentCard variant="list">
      <UserRow
        user={user}
        subtitle={[user.targetExam, ...user.interests.map(getSyllabusLabel)].join(' · ')}
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
      />
    </ContentCard>
  );
  return <PagedList renderItem={renderUser} {...listProps} />;
}

export const RESULT_LISTS = { posts: PostList, questions: QuestionList, people: UserList };

export default function SearchResults({ collection, text }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const query = useSearch(collection, text);
  const ResultList = RESULT_LISTS[collection];
  const askQuestion = () => navigation.navigate('AskQuestion', { title: text });

  return (
    <ResultList
      query={query}
      empty={
        <EmptyPlaceholder
          icon="search-outline"
          tone="neutral"
          title={t('search.emptyTitle', { text })}
          message={t('search.emptyMessage')}
          actionLabel={t('forum:ask.title')}
          onAction={collection === 'people' ? undefined : askQuestion}
        />
      }
    />
  );
}
