import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { spacing } from '../../../constants/theme';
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

  if (remainingSec > 0) {
    return (
      <AppText variant="small" color="textSecondary" style={styles.countdown}>
        {t('auth.resendIn', { seconds: remainingSec })}
      </AppText>
    );
  }

  return (
    <Button
      variant="ghost"
      size="small"
      label={t('auth.resend')}
      isLoading={codeRequest.isPending}
      onPress={resendCode}
    />
  );
};

const styles = StyleSheet.create({
  countdown: { paddingHorizontal: spacing.md, fontVariant: ['tabular-nums'] },
});

export default ResendButton;
