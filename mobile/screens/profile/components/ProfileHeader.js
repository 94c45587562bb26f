import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import { spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { formatDate } from '../../../utils/dates';
import InterestBadges from '../../people/components/InterestBadges';

export const AVATAR_SIZE = 84;

/** While `profile` is a placeholder, it may have only a name and an avatar. */
const ProfileHeader = ({ profile }) => {
  const { t } = useTranslation();
  const getLocalizedName = useLocalizedName();
  const { displayName, city, industry, school, createdAt } = profile;
  const facts = [
    city && { icon: 'location-outline', text: getLocalizedName(city) },
    industry && { icon: 'briefcase-outline', text: t(`onboarding.industries.${industry}`) },
    school && { icon: 'school-outline', text: school },
  ].filter(Boolean);

  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar user={profile} size={AVATAR_SIZE} />
        <View style={styles.shrinkable}>
          <AppText role="heading" variant="title">
            {displayName}
          </AppText>
          {createdAt && (
            <AppText variant="caption" color="textSecondary">
              {t('profile.joined', { date: formatDate(createdAt, t, 'monthYear') })}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.facts}>
        {facts.map(({ icon, text }) => (
          <View key={icon} style={styles.fact}>
            <Icon name={icon} size={16} color="primary" />
            <AppText variant="small" style={styles.shrinkable}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
      <InterestBadges user={profile} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.gutter },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinkable: { flexShrink: 1 },
});

export default ProfileHeader;
