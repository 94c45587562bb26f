import { truncateText } from '@guzhi/contract/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import MediaGallery from '../../../components/media/MediaGallery';
import { colors, radii, spacing } from '../../../constants/theme';

const COLLAPSED_LENGTH = 240;

/** The text is plain, so that a moderator cannot open a reported link by accident. */
const TargetContent = ({ content, caption }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = isExpanded ? content.text : truncateText(content.text, COLLAPSED_LENGTH);

  return (
    <View style={styles.content}>
      {caption && (
        <AppText variant="caption" color="amber">
          {caption}
        </AppText>
      )}
      {Boolean(content.title) && <AppText variant="subheading">{content.title}</AppText>}
      {text !== '' && (
        <AppText variant="small" selectable>
          {text}
        </AppText>
      )}
      {text !== content.text && (
        <Button
          label={t('moderation.item.showAll')}
          variant="ghost"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <MediaGallery media={content.media} />
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
});

export default TargetContent;
