import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../constants/theme';
import EventCard from './EventCard';

/** Home's carousel. */
const UpcomingEvents = ({ events }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (events.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('events.homeTitle')}
        actionLabel={t('common.seeAll')}
        onAction={() => navigation.navigate('Events', { listName: 'upcoming' })}
        style={styles.header}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {events.map((event) => (
          <EventCard key={event.id} event={event} isTile />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: { paddingHorizontal: spacing.md },
  cards: { gap: spacing.gutter, paddingHorizontal: spacing.md },
});

export default UpcomingEvents;
