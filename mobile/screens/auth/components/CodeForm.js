import { emailSignInSchema } from '@guzhi/contract/auth';
import { SIGN_IN_CODE_TTL_MINUTES } from '@guzhi/contract/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import TextField from '../../../components/TextField';
import { spacing, typography } from '../../../constants/theme';
import { useZodForm } from '../../../hooks/useZodForm';
import { getErrorMessage } from '../../../utils/errorMessages';
import { useSignIn } from '../hooks/useSignIn';
import ResendButton from './ResendButton';

const CodeForm = ({ sentCode, onResent, onChangeEmail }) => {
  const { t } = useTranslation();
  const { email } = sentCode;
  const form = useZodForm(emailSignInSchema, {
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const signIn = useSignIn();

  const showError = (error) => form.setError('code', { message: getErrorMessage(error, t) });

  const submitForm = form.handleSubmit((body) => {
    // A code is single use, and every request counts as a guess.
    if (!signIn.isPending) signIn.mutate({ provider: 'email', body }, { onError: showError });
  });

  const changeCode = (code) => {
    field.onChange(code);
    form.clearErrors('code');
    if (emailSignInSchema.safeParse({ email, code }).success) submitForm();
  };

  return (
    <>
      <View>
        <AppText variant="small" color="textSecondary">
          {t('auth.codeSentTo')}
        </AppText>
        <AppText variant="subheading">{email}</AppText>
      </View>
      <TextField
        label={t('auth.code')}
        hint={t('auth.codeHint', { minutes: SIGN_IN_CODE_TTL_MINUTES })}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={changeCode}
        onSubmitEditing={submitForm}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.input}
      />
      <Button
        label={t('auth.signIn')}
        onPress={submitForm}
        isLoading={signIn.isPending}
        requiresWrite
      />
      <View style={styles.actions}>
        <Button
          variant="ghost"
          size="small"
          label={t('auth.changeEmail')}
          onPress={onChangeEmail}
        />
        <ResendButton sentCode={sentCode} onResent={onResent} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  input: { fontSize: typography.title.fontSize, letterSpacing: 8, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.sm,
  },
});

export default CodeForm;
