import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../components/Badge';
import { spacing } from '../../../constants/theme';
import { useCurrentUser } from '../../../hooks/useCurrentUser';

/** The interests of `user`. Those that the viewer shares come first and are highlighted. */
const InterestBadges = ({ user, maxCount }) => {
  const { t } = useTranslation();
  const viewer = useCurrentUser();
  const { id, interests = [] } = user;
  if (interests.length === 0) return null;

  const isShared = (interest) => id !== viewer.id && viewer.interests.includes(interest);
  const sortedInterests = [...new Set([...interests.filter(isShared), ...interests])];

  return (
    <View style={styles.badges}>
      {sortedInterests.slice(0, maxCount).map((interest) => (
        <Badge
          key={interest}
          label={t(`onboarding.interests.${interest}`)}
          icon={isShared(interest) ? 'heart' : undefined}
          color={isShared(interest) ? 'primary' : 'textSecondary'}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

export default InterestBadges;
