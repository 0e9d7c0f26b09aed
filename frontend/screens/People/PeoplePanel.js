import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectionCounts, usePeople } from '../../api/people';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import FilterChips from '../../components/FilterChips';
import PagedList from '../../components/PagedList';
import PersonCard from './PersonCard';

const FILTERS = ['suggested', 'incoming', 'accepted', 'outgoing'];

/** Suggestions, requests and connections. */
export default function PeoplePanel({ initialFilter }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const [filter, setFilter] = useState(FILTERS.includes(initialFilter) ? initialFilter : 'suggested');
  const query = usePeople(filter);
  const counts = useConnectionCounts();
  const isSuggested = filter === 'suggested';
  const options = FILTERS.map((value) => ({
    value,
    label: [t(`filters.${value}`), counts?.[value]].filter(Boolean).join(' · '),
  }));

  return (
    <PagedList
      query={query}
      keyExtractor={({ user }) => user.id}
      header={<FilterChips options={options} value={filter} onChange={setFilter} />}
      // The key gives a recycled cell fresh mutation state.
      renderItem={({ item }) => <PersonCard key={item.user.id} person={item} />}
      empty={
        <EmptyPlaceholder
          icon="people-outline"
          title={t(`empty.${filter}.title`)}
          message={t(`empty.${filter}.message`)}
          actionLabel={t(isSuggested ? 'empty.editInterests' : 'empty.seeSuggestions')}
          onAction={() => (isSuggested ? navigation.navigate('EditProfile') : setFilter('suggested'))}
        />
      }
    />
  );
}
