import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';
import { copyText } from '../../../utils/clipboard';
import { openDirections } from '../../../utils/directions';
import { openExternalUrl } from '../../../utils/externalLinks';

const PlaceActionRow = ({ place }) => {
  const { t } = useTranslation();
  const getLocalizedName = useLocalizedName();
  const { lat, lng, address, phone, website } = place;

  const actions = [
    {
      icon: 'navigate',
      label: t('location.directions'),
      onPress: () => openDirections({ lat, lng, name: getLocalizedName(place) }),
    },
    phone && {
      icon: 'call',
      label: t('places.detail.call'),
      onPress: () => openExternalUrl(`tel:${phone}`),
    },
    website && {
      icon: 'globe-outline',
      label: t('places.website'),
      onPress: () => openExternalUrl(website),
    },
    { icon: 'copy', label: t('location.copyAddress'), onPress: () => copyText(address) },
  ];

  return (
    <View style={styles.row}>
      {actions.filter(Boolean).map(({ icon, label, onPress }) => (
        <Touchable key={icon} onPress={onPress} style={styles.action}>
          <Icon name={icon} color="primary" />
          <AppText variant="caption" align="center" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.primarySoft,
  },
});

export default PlaceActionRow;
