import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import { colors, radii, spacing, withAlpha } from '../../../constants/theme';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import Skyline from './Skyline';

const SKY_GRADIENT = [withAlpha(colors.primary, 0.08), withAlpha(colors.primary, 0.34)];

const GreetingBanner = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const getLocalizedName = useLocalizedName();

  return (
    <LinearGradient colors={SKY_GRADIENT} style={styles.banner}>
      <AppText variant="heading" numberOfLines={2} style={styles.text}>
        {t('home.greeting', { name: user.displayName })}
      </AppText>
      <AppText variant="small" style={styles.text}>
        {t('home.greetingDetail', { city: getLocalizedName(user.city) })}
      </AppText>
      <Skyline />
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  banner: {
    gap: spacing.xs,
    marginHorizontal: spacing.md,
    paddingTop: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  text: { paddingHorizontal: spacing.md },
});

export default GreetingBanner;
