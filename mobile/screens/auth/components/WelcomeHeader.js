import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import logo from '../../../assets/logo.png';
import AppText from '../../../components/AppText';
import { spacing } from '../../../constants/theme';

const LOGO_SIZE = 96;

const WelcomeHeader = () => {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <Image source={logo} accessibilityLabel={t('common.appName')} style={styles.logo} />
      <AppText variant="display" role="heading" align="center">
        {t('auth.title')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('auth.tagline')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, marginBottom: spacing.md },
});

export default WelcomeHeader;
