import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePeople } from '../../api/people';
import ActionButton from '../../components/ActionButton';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import QueryContent from '../../components/QueryContent';
import Skeleton from '../../components/Skeleton';
import SuspensionGuard from '../Community/SuspensionGuard';

/** The accepted connections inside a sheet. `renderUser` returns a keyed row, and `onLeave` closes the sheet. */
export default function ConnectionPicker({ renderUser, onLeave }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const query = usePeople('accepted');

  function findPeople() {
    onLeave();
    navigation.navigate('People');
  }

  return (
    <SuspensionGuard>
      <QueryContent query={query} skeleton={<Skeleton cardCount={3} />}>
        {(connections) => (
          <View>
            {connections.map(({ user }) => renderUser(user))}
            {connections.length === 0 && (
              <EmptyPlaceholder
                icon="people-outline"
                title={t('picker.empty')}
                actionLabel={t('findPeople')}
                onAction={findPeople}
              />
            )}
            {query.hasNextPage && (
              <ActionButton
                variant="text"
                label={t('picker.showMore')}
                isLoading={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </View>
        )}
      </QueryContent>
    </SuspensionGuard>
  );
}
