import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import SectionHeader from './SectionHeader';

/** A titled row of cards that scrolls sideways to the screen's edges. */
const CarouselSection = ({ title, onSeeAll, children }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        actionLabel={t('common.seeAll')}
        onAction={onSeeAll}
        style={styles.header}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {children}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: { paddingHorizontal: spacing.md },
  cards: { gap: spacing.gutter, paddingHorizontal: spacing.md },
});

export default CarouselSection;
