import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Thumbnail from '../../../components/media/Thumbnail';
import { colors, spacing, withAlpha } from '../../../constants/theme';
import { formatDate } from '../../../utils/dates';

const DATE_TILE_GRADIENT = [withAlpha(colors.primary, 0.28), withAlpha(colors.primary, 0.08)];

/** A card's picture: the cover, or the date when the event has none. */
const EventCover = ({ event, style }) => {
  const { t } = useTranslation();
  if (event.cover) return <Thumbnail media={event.cover} style={style} />;

  return (
    <LinearGradient colors={DATE_TILE_GRADIENT} style={[styles.dateTile, style]} aria-hidden>
      <Icon name="calendar" size={28} color="primary" />
      <AppText variant="subheading">{formatDate(event.startLocal, t, 'monthDay')}</AppText>
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  dateTile: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});

export default EventCover;
