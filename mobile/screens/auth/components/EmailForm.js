import { requestCodeSchema } from '@guzhi/contract/auth';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import FormTextField from '../../../components/FormTextField';
import { useZodForm } from '../../../hooks/useZodForm';

const EmailForm = ({ initialEmail, onSubmit, isSubmitting, error }) => {
  const { t } = useTranslation();
  const form = useZodForm(requestCodeSchema, { defaultValues: { email: initialEmail } });
  const submitForm = form.handleSubmit(onSubmit);

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        hint={t('auth.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
      <Button
        label={t('auth.sendCode')}
        onPress={submitForm}
        isLoading={isSubmitting}
        requiresWrite
      />
    </>
  );
};

export default EmailForm;
