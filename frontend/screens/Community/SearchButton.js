import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';

export default function SearchButton({ collection }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search-outline"
      size={24}
      label={t('search.title')}
      onPress={() => navigation.navigate('Search', { collection })}
    />
  );
}
