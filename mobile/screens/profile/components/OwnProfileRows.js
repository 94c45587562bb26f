import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import ContactsRow from '../../contacts/components/ContactsRow';

const OwnProfileRows = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        title={t('profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <ContactsRow />
    </RowGroup>
  );
};

export default OwnProfileRows;
