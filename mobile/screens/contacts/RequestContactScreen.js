import { requestContactSchema } from '@guzhi/contract/contacts';
import { MAX_LENGTH } from '@guzhi/contract/limits';
import { useTranslation } from 'react-i18next';

import FormScreen from '../../components/FormScreen';
import FormTextField from '../../components/FormTextField';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import { requestContact } from '../../services/contactsApi';
import ContactPartner from './components/ContactPartner';
import DetailFields from './components/DetailFields';
import { useContactForm } from './hooks/useContactForm';

const RequestContactScreen = ({ route }) => {
  const { t } = useTranslation();
  const { user } = route.params;
  const { control, guardProps, screenProps } = useContactForm({
    schema: requestContactSchema,
    otherValues: { recipientId: user.id, note: '' },
    save: requestContact,
  });

  return (
    <FormScreen
      title={t('contacts.request.action')}
      submitLabel={t('contacts.request.submit')}
      {...screenProps}
    >
      <ContactPartner user={user} />
      <FormTextField
        control={control}
        name="note"
        label={t('contacts.request.note')}
        placeholder={t('contacts.request.notePlaceholder')}
        maxGraphemeCount={MAX_LENGTH.note}
        multiline
        minHeight={96}
      />
      <DetailFields
        control={control}
        privacyText={t('contacts.request.privacy', { name: user.displayName })}
      />
      <UnsavedChangesGuard {...guardProps} />
    </FormScreen>
  );
};

export default RequestContactScreen;
