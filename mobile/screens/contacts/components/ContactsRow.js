import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import ListRow from '../../../components/ListRow';
import { useContacts } from '../hooks/useContacts';

/** Opens the requests that await an answer, or without any, the accepted contacts. */
const ContactsRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, hasNextPage } = useContacts('received');
  const hasRequests = items.length > 0;
  const amount = hasNextPage ? `${items.length}+` : items.length;

  return (
    <ListRow
      icon="id-card-outline"
      title={t('contacts.title')}
      right={hasRequests && <Badge color="coral" label={t('contacts.newRequests', { amount })} />}
      onPress={() =>
        navigation.navigate('Contacts', { state: hasRequests ? 'received' : 'accepted' })
      }
    />
  );
};

export default ContactsRow;
