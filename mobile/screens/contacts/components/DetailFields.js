import { useTranslation } from 'react-i18next';

import FormTextField from '../../../components/FormTextField';
import Notice from '../../../components/Notice';

const DetailFields = ({ control, privacyText }) => {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="wechatId"
        label={t('contacts.form.wechatId')}
        placeholder={t('contacts.form.wechatIdPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
      <FormTextField
        control={control}
        name="phone"
        // The error for giving neither is under `wechatId`, and a phone number clears it.
        rules={{ deps: ['wechatId'] }}
        label={t('contacts.form.phone')}
        hint={t('contacts.form.detailsHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <Notice icon="lock-closed" color="primary" text={privacyText} />
    </>
  );
};

export default DetailFields;
