import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { colors, radii, spacing, withAlpha } from '../../../constants/theme';
import Skyline from './Skyline';

const SKY_GRADIENT = [withAlpha(colors.primary, 0.08), withAlpha(colors.primary, 0.34)];

const SkylineBanner = ({ title, message, action }) => (
  <LinearGradient colors={SKY_GRADIENT} style={styles.banner}>
    <View style={styles.content}>
      <AppText role="heading" variant="heading" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="small">{message}</AppText>
      {action && <View style={styles.action}>{action}</View>}
    </View>
    <Skyline />
  </LinearGradient>
);

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  content: { gap: spacing.xs, padding: spacing.md, paddingBottom: spacing.xs },
  action: { alignItems: 'flex-start', marginTop: spacing.sm },
});

export default SkylineBanner;
