import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SummaryThumbnail from '../../../components/SummaryThumbnail';
import Touchable from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { formatRelativeTime } from '../../../utils/dates';
import SaveButton from './SaveButton';

const SavedItemRow = ({ item }) => {
  const { t } = useTranslation();
  const openContent = useOpenContent();

  return (
    <Card style={styles.card}>
      <Touchable
        disabled={!item.isAvailable}
        onPress={() => openContent(item)}
        style={styles.summary}
      >
        <SummaryThumbnail summary={item} />
        <View style={styles.texts}>
          <AppText variant={item.isAvailable ? 'subheading' : 'small'} numberOfLines={2}>
            {item.isAvailable ? item.title : t('common.contentUnavailable')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`common.contentTypes.${item.type}`)} · {formatRelativeTime(item.savedAt, t)}
          </AppText>
        </View>
      </Touchable>
      {/* The list recycles rows, and a pending tap must not pass to another item. */}
      <SaveButton key={item.id} target={item} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: 2 },
});

export default memo(SavedItemRow);
