import { computeDistanceM } from '@guzhi/contract/distance';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import { spacing } from '../../../constants/theme';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useOpenProfile } from '../../../hooks/useOpenProfile';
import InterestBadges from './InterestBadges';

const MAX_INTEREST_COUNT = 3;

// Whole kilometres, because a cell is no more exact than that.
const formatLocation = ({ approxLat, approxLng, isApproximate }, origin, t) => {
  if (isApproximate) return t('people.member.noLocation');
  if (!origin) return null;
  const distanceM = computeDistanceM(origin, { lat: approxLat, lng: approxLng });
  return t('people.member.distance', { kilometers: Math.max(1, Math.round(distanceM / 1000)) });
};

/** `origin` is the viewer's position in the city, or null. */
const MemberCard = ({ member, origin }) => {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const isViewer = useCurrentUser().id === member.id;
  const { displayName, industry, school } = member;
  const background = [industry && t(`onboarding.industries.${industry}`), school]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card onPress={() => openProfile(member)} style={styles.card}>
      <Avatar user={member} size={52} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText variant="subheading" numberOfLines={1} style={styles.name}>
            {displayName}
          </AppText>
          <AppText variant="caption" color={isViewer ? 'primary' : 'textSecondary'}>
            {isViewer ? t('people.member.you') : formatLocation(member, origin, t)}
          </AppText>
        </View>
        {background !== '' && (
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {background}
          </AppText>
        )}
        <InterestBadges user={member} maxCount={MAX_INTEREST_COUNT} />
      </View>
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
  texts: { flex: 1, gap: spacing.xs },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});

export default memo(MemberCard);
