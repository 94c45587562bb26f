import { acceptContactSchema } from '@guzhi/contract/contacts';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import FormScreen from '../../components/FormScreen';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import { acceptContact } from '../../services/contactsApi';
import ContactPartner from './components/ContactPartner';
import DetailFields from './components/DetailFields';
import { useContactForm } from './hooks/useContactForm';

const AcceptContactScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { id, user } = route.params;
  const { control, hasChanges, isSaved, screenProps } = useContactForm({
    schema: acceptContactSchema,
    save: (details) => acceptContact(id, details),
  });

  useEffect(() => {
    if (isSaved) navigation.popTo('Contacts', { state: 'accepted' });
  }, [isSaved, navigation]);

  return (
    <FormScreen
      title={t('contacts.accept.title')}
      submitLabel={t('contacts.accept.submit')}
      {...screenProps}
    >
      <ContactPartner user={user} />
      <DetailFields
        control={control}
        privacyText={t('contacts.accept.privacy', { name: user.displayName })}
      />
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </FormScreen>
  );
};

export default AcceptContactScreen;
