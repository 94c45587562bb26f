import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';

/** Opens Search on the tab of `type`. */
const SearchButton = ({ type }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="search"
      label={t('common.search')}
      onPress={() => navigation.navigate('Search', { type })}
    />
  );
};

export default SearchButton;
