import EventAnnouncementScreen from './EventAnnouncementScreen';
import EventAttendeesScreen from './EventAttendeesScreen';
import EventDetailScreen from './EventDetailScreen';
import EventFormScreen from './EventFormScreen';

export default {
  EventDetail: EventDetailScreen,
  EventForm: EventFormScreen,
  EventAttendees: EventAttendeesScreen,
  EventAnnouncement: EventAnnouncementScreen,
};
