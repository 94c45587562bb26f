import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import { useContacts } from '../hooks/useContacts';
import ContactCard from './ContactCard';

const renderContact = ({ item }) => <ContactCard contact={item} />;

const ContactList = ({ state }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const emptyState = (
    <EmptyState
      icon="person-add-outline"
      title={t(`contacts.${state}.empty`)}
      message={t('contacts.emptyMessage')}
      actionLabel={t('contacts.findPeople')}
      onAction={() => navigation.popTo('Tabs', { screen: 'People' })}
    />
  );

  return (
    <PagedList query={useContacts(state)} renderItem={renderContact} emptyState={emptyState} />
  );
};

export default ContactList;
