import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import ContactsRow from '../../contacts/components/ContactsRow';
import EditorDeskRow from '../../magazine/components/EditorDeskRow';
import QueueRow from '../../moderation/components/QueueRow';

const OwnProfileRows = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();

  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        title={t('profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <ListRow
        icon="bookmark-outline"
        title={t('saved.title')}
        onPress={() => navigation.navigate('Saved')}
      />
      <ContactsRow />
      {role === 'editor' && <EditorDeskRow />}
      {role === 'moderator' && <QueueRow />}
    </RowGroup>
  );
};

export default OwnProfileRows;
