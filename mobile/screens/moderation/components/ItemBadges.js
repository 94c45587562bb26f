import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../components/Badge';
import { spacing } from '../../../constants/theme';

const STATE_BADGES = {
  visible: { icon: 'eye', color: 'textSecondary' },
  reports: { icon: 'eye-off', color: 'blue' },
  moderator: { icon: 'eye-off', color: 'blue' },
  deleted: { icon: 'trash', color: 'textSecondary' },
};

/** The target's state, and why it is in the queue. */
const ItemBadges = ({ item }) => {
  const { t } = useTranslation();
  const state = item.content ? (item.hiddenBy ?? 'visible') : 'deleted';

  return (
    <View style={styles.badges}>
      <Badge label={t(`moderation.item.states.${state}`)} {...STATE_BADGES[state]} />
      {item.reasons.map(({ reason, reportCount }) => (
        <Badge
          key={reason}
          icon="flag"
          color="danger"
          label={`${t(`safety.reasons.${reason}`)} × ${reportCount}`}
        />
      ))}
      {item.scamPhrases.map((phrase) => (
        <Badge
          key={phrase}
          icon="warning"
          color="amber"
          label={t('moderation.item.scamPhrase', { phrase })}
          style={styles.phrase}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  phrase: { maxWidth: '100%' },
});

export default ItemBadges;
