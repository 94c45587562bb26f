import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import MediaGallery from '../../../../components/media/MediaGallery';
import Notice from '../../../../components/Notice';
import { spacing } from '../../../../constants/theme';

/** `image` is undefined when the Markdown names anything but one of the article's uploads. */
const Figure = ({ image, caption }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.figure}>
      {image ? (
        <MediaGallery media={[image]} />
      ) : (
        <Notice icon="image-outline" text={t('magazine.imageUnavailable')} />
      )}
      {Boolean(caption) && (
        <AppText variant="caption" color="textSecondary" align="center">
          {caption}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  figure: { gap: spacing.sm },
});

export default Figure;
