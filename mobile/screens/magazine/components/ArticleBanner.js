import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Thumbnail from '../../../components/media/Thumbnail';
import Touchable from '../../../components/Touchable';
import { colors, gradients, radii, spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { useOpenContent } from '../../../hooks/useOpenContent';

const BANNER_HEIGHT = 200;
// The scrim is at full strength where the title starts, so the title reads on a white cover too.
const SCRIM_LOCATIONS = [0, 0.65];

/** The newest article, at the top of Home. */
const ArticleBanner = ({ article }) => {
  const { t } = useTranslation();
  const getLocalizedName = useLocalizedName();
  const openContent = useOpenContent();

  return (
    <Touchable
      onPress={() => openContent({ type: 'article', id: article.id })}
      style={styles.banner}
    >
      <Thumbnail media={article.cover} isFullSize style={StyleSheet.absoluteFill} />
      <View style={styles.badge}>
        <AppText variant="caption" color="onPrimary" style={styles.badgeText}>
          {t('magazine.newest')}
        </AppText>
      </View>
      <LinearGradient
        colors={gradients.photoScrim}
        locations={SCRIM_LOCATIONS}
        style={styles.scrim}
      >
        <AppText variant="heading" numberOfLines={2}>
          {getLocalizedName(article, 'title')}
        </AppText>
      </LinearGradient>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    height: BANNER_HEIGHT,
    justifyContent: 'space-between',
    marginHorizontal: spacing.md,
    borderRadius: radii.xl,
    overflow: 'hidden',
  },
  badge: {
    alignSelf: 'flex-start',
    margin: spacing.gutter,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  badgeText: { fontWeight: '600' },
  scrim: { padding: spacing.md, paddingTop: spacing.xxl },
});

export default ArticleBanner;
