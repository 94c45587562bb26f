import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Thumbnail from '../../../components/media/Thumbnail';
import { colors, radii, spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { formatRelativeTime } from '../../../utils/dates';
import { useAudienceName } from '../hooks/useAudienceName';

const COVER_SIZE = 72;

const PARTS_BY_FIELD = {
  titleZh: 'chinese',
  bodyZh: 'chinese',
  titleEn: 'english',
  bodyEn: 'english',
  coverId: 'cover',
};

const listMissingParts = ({ missingFields }) => [
  ...new Set(missingFields.map((name) => PARTS_BY_FIELD[name])),
];

const DeskCard = ({ article }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getLocalizedName = useLocalizedName();
  const getAudienceName = useAudienceName();
  const missingParts = listMissingParts(article);

  return (
    <Card
      onPress={() => navigation.navigate('ArticleEditor', { id: article.id })}
      style={styles.card}
    >
      <View style={styles.cover}>
        {article.cover ? (
          <Thumbnail media={article.cover} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="image-outline" size={24} color="textSecondary" />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="subheading" numberOfLines={2}>
          {getLocalizedName(article, 'title') || t('magazine.desk.untitled')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`${getAudienceName(article.city)} · ${formatRelativeTime(article.updatedAt, t)}`}
        </AppText>
        {article.status === 'draft' && (
          <View style={styles.badges}>
            {missingParts.length === 0 && <Badge label={t('magazine.desk.ready')} />}
            {missingParts.map((part) => (
              <Badge key={part} color="amber" label={t(`magazine.desk.missing.${part}`)} />
            ))}
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
  },
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: colors.input,
  },
  texts: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

export default memo(DeskCard);
