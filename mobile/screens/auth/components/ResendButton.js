import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { showErrorToast, showToast } from '../../../utils/toast';
import { useCodeRequest } from '../hooks/useCodeRequest';
import { useCountdown } from '../hooks/useCountdown';

const ResendButton = ({ sentCode: { email, resendAtMs }, onResent }) => {
  const { t } = useTranslation();
  const remainingSec = useCountdown(resendAtMs);
  const codeRequest = useCodeRequest(onResent);

  const resendCode = () =>
    codeRequest.mutate(email, {
      onSuccess: () => showToast(t('auth.codeResent')),
      onError: (error) => showErrorToast(error),
    });

  return (
    <Button
      variant="ghost"
      size="small"
      label={remainingSec > 0 ? t('auth.resendIn', { seconds: remainingSec }) : t('auth.resend')}
      disabled={remainingSec > 0}
      isLoading={codeRequest.isPending}
      onPress={resendCode}
    />
  );
};

export default ResendButton;
