import { acceptContactSchema } from '@guzhi/contract/contacts';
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
  const { control, guardProps, screenProps } = useContactForm({
    schema: acceptContactSchema,
    save: (details) => acceptContact(id, details),
  });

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
      <UnsavedChangesGuard
        {...guardProps}
        onLeave={() => navigation.popTo('Contacts', { state: 'accepted' })}
      />
    </FormScreen>
  );
};

export default AcceptContactScreen;
