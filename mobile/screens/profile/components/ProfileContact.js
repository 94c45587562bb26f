import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ContactCard from '../../contacts/components/ContactCard';

const ProfileContact = ({ profile }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (profile.contact) return <ContactCard contact={profile.contact} isOnProfile />;
  if (!profile.isInPeople) return null;

  return (
    <Button
      icon="person-add"
      label={t('contacts.request.action')}
      onPress={() => navigation.navigate('RequestContact', { user: profile })}
      requiresWrite
    />
  );
};

export default ProfileContact;
