import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import AuthorRow from '../../../components/AuthorRow';
import Card from '../../../components/Card';
import ContentNotices from '../../../components/ContentNotices';
import Icon from '../../../components/Icon';
import LinkedText from '../../../components/LinkedText';
import { colors, spacing, withAlpha } from '../../../constants/theme';

const PinnedAnswer = ({ reply }) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name="ribbon" size={16} color="primary" />
        <AppText role="heading" variant="label" color="primary">
          {t('forum.post.pinnedAnswer')}
        </AppText>
      </View>
      <AuthorRow author={reply.author} createdAt={reply.createdAt} size="small" />
      <ContentNotices content={reply} />
      <LinkedText text={reply.body} linkPreviews={reply.linkPreviews} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    borderColor: withAlpha(colors.primary, 0.35),
    backgroundColor: withAlpha(colors.primary, 0.07),
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

export default PinnedAnswer;
