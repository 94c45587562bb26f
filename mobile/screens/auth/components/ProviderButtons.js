import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { colors, spacing } from '../../../constants/theme';
import { useAdapters } from '../../../hooks/useAdapters';
import { useProviderSignIn } from '../hooks/useProviderSignIn';

const ProviderButtons = () => {
  const { t } = useTranslation();
  const { appleSignIn } = useAdapters();
  const apple = useProviderSignIn('apple');
  const google = useProviderSignIn('google');

  if (!apple.isAvailable && !google.isAvailable) return null;

  return (
    <View style={styles.container}>
      <View style={styles.divider}>
        <View style={styles.line} />
        <AppText variant="caption" color="textSecondary">
          {t('auth.otherMethods')}
        </AppText>
        <View style={styles.line} />
      </View>
      {apple.isPending && <Button variant="secondary" label={t('auth.signIn')} isLoading />}
      {apple.isAvailable && !apple.isPending && <appleSignIn.Button onPress={apple.startSignIn} />}
      {google.isAvailable && (
        <Button
          variant="secondary"
          icon="logo-google"
          label={t('auth.continueWithGoogle')}
          onPress={google.startSignIn}
          isLoading={google.isPending}
          requiresWrite
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.gutter, paddingHorizontal: spacing.md },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
});

export default ProviderButtons;
