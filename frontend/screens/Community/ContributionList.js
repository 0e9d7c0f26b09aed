import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useForumQuestions } from '../../api/forum';
import { usePosts } from '../../api/posts';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import FilterChips from '../../components/FilterChips';
import PagedList from '../../components/PagedList';
import QuestionCard from '../Forum/QuestionCard';
import PostCard from './PostCard';
import withParentQuery from './withParentQuery';

const COLLECTION_ICONS = { posts: 'newspaper-outline', questions: 'help-circle-outline' };

/** One user's posts and questions. `header` scrolls above its filter, and a refresh refetches `headerQuery` too. */
export default function ContributionList({ userId, header, headerQuery }) {
  const { t } = useTranslation('community');
  const [collection, setCollection] = useState('posts');
  const queries = {
    posts: usePosts({ authorId: userId }),
    questions: useForumQuestions({ authorId: userId }),
  };
  const options = Object.keys(queries).map((value) => ({ value, label: t(`collections.${value}`) }));

  return (
    <PagedList
      query={withParentQuery(queries[collection], headerQuery)}
      getItemType={() => collection}
      header={
        <>
          {header}
          <FilterChips options={options} value={collection} onChange={setCollection} />
        </>
      }
      renderItem={({ item }) =>
        'kind' in item ? <PostCard post={item} /> : <QuestionCard question={item} />
      }
      empty={
        <EmptyPlaceholder
          icon={COLLECTION_ICONS[collection]}
          tone="neutral"
          title={t(`noContributions.${collection}`)}
        />
      }
    />
  );
}
