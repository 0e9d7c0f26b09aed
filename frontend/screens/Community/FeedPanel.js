import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePosts } from '../../api/posts';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import FilterChips from '../../components/FilterChips';
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { useProfile } from '../../stores/authStore';
import PostList from './PostList';
import useRefetchPause from './useRefetchPause';

const FILTER_ICONS = {
  for_you: 'newspaper-outline',
  resources: 'book-outline',
  connections: 'people-outline',
  saved: 'bookmark-outline',
};

export default function FeedPanel() {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { isSuspended } = useProfile();
  const [filter, setFilter] = useState('for_you');
  const { queryOptions, onScroll } = useRefetchPause();
  const query = usePosts({ filter }, queryOptions);
  const options = Object.keys(FILTER_ICONS).map((value) => ({ value, label: t(`filters.${value}`) }));
  const composePost = () => navigation.navigate('ComposePost', { isResource: filter === 'resources' });
  const emptyActions = {
    connections: () => navigation.setParams({ section: 'people' }),
    saved: () => setFilter('for_you'),
  };

  return (
    <>
      <PostList
        query={query}
        onScroll={onScroll}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        header={<FilterChips options={options} value={filter} onChange={setFilter} />}
        empty={
          <EmptyPlaceholder
            icon={FILTER_ICONS[filter]}
            title={t(`empty.${filter}.title`)}
            message={t(`empty.${filter}.message`)}
            actionLabel={t(`empty.${filter}.action`)}
            onAction={emptyActions[filter] ?? composePost}
          />
        }
      />
      {!isSuspended && (
        <FloatingButton icon="create-outline" label={t('compose.title')} onPress={composePost} />
      )}
    </>
  );
}
