import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import SearchButton from '../Community/SearchButton';
import PeoplePanel from './PeoplePanel';

export default function PeopleScreen({ route }) {
  const { t } = useTranslation('people');
  return (
    <Screen title={t('title')} actions={<SearchButton collection="people" />}>
      <PeoplePanel initialFilter={route.params?.filter} />
    </Screen>
  );
}
