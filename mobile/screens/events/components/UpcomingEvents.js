import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CarouselSection from '../../../components/CarouselSection';
import EventCard from './EventCard';

/** Home's carousel. */
const UpcomingEvents = ({ events }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (events.length === 0) return null;

  return (
    <CarouselSection
      title={t('events.homeTitle')}
      onSeeAll={() => navigation.navigate('Events', { listName: 'upcoming' })}
    >
      {events.map((event) => (
        <EventCard key={event.id} event={event} isTile />
      ))}
    </CarouselSection>
  );
};

export default UpcomingEvents;
