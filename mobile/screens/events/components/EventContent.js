import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import AuthorRow from '../../../components/AuthorRow';
import ContentNotices from '../../../components/ContentNotices';
import LinkedText from '../../../components/LinkedText';
import MapPreview from '../../../components/location/MapPreview';
import PhotoViewer from '../../../components/media/PhotoViewer';
import Thumbnail from '../../../components/media/Thumbnail';
import Notice from '../../../components/Notice';
import SectionHeader from '../../../components/SectionHeader';
import Skeleton from '../../../components/Skeleton';
import Touchable from '../../../components/Touchable';
import { radii, spacing } from '../../../constants/theme';
import { openDirections } from '../../../utils/directions';
import Announcements from './Announcements';
import AttendeeSummary from './AttendeeSummary';
import EventFacts from './EventFacts';

/** `isParticipant` is true for the host and for a user whose RSVP is saved. */
const EventContent = ({ event, isParticipant }) => {
  const { t } = useTranslation();
  const [isCoverOpen, setIsCoverOpen] = useState(false);
  const { cover, status, description, lat, lng, venue } = event;
  const showDirections = () => openDirections({ lat, lng, name: venue });

  return (
    <View style={styles.content}>
      <ContentNotices content={event} />
      {status === 'cancelled' && (
        <Notice icon="close-circle" color="danger" text={t('events.detail.cancelled')} />
      )}
      {cover && (
        <Touchable aria-label={t('events.detail.viewCover')} onPress={() => setIsCoverOpen(true)}>
          <Thumbnail media={cover} isFullSize style={styles.cover} />
        </Touchable>
      )}
      <View style={styles.heading}>
        <AppText role="heading" variant="title" selectable>
          {event.title}
        </AppText>
        <AuthorRow author={event.host} detail={t('events.detail.host')} />
      </View>
      <EventFacts event={event} canAddToCalendar={isParticipant && status === 'scheduled'} />
      {isParticipant && <Announcements eventId={event.id} />}
      <AttendeeSummary event={event} />
      <View>
        <SectionHeader title={t('events.detail.about')} />
        {description ? (
          <LinkedText text={description} linkPreviews={event.linkPreviews} />
        ) : (
          <Skeleton width="100%" height={72} />
        )}
      </View>
      <View>
        <SectionHeader
          title={t('events.detail.map')}
          actionLabel={t('location.directions')}
          onAction={showDirections}
        />
        <MapPreview position={event} label={t('events.detail.openMap')} onPress={showDirections} />
      </View>
      {cover && isCoverOpen && (
        <PhotoViewer photos={[cover]} initialIndex={0} onClose={() => setIsCoverOpen(false)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
  cover: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.lg },
  heading: { gap: spacing.sm },
});

export default EventContent;
