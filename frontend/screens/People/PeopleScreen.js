import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import PeoplePanel from './PeoplePanel';

export default function PeopleScreen({ route }) {
  const { t } = useTranslation('people');
  return (
    <Screen title={t('title')}>
      <PeoplePanel initialFilter={route.params?.filter} />
    </Screen>
  );
}
