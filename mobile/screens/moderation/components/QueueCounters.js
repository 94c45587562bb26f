import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { spacing } from '../../../constants/theme';

const COUNTER_COLORS = { open: 'amber', autoHidden: 'blueText', appealed: 'purpleText' };

const QueueCounters = ({ counts }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.counters}>
      {Object.entries(COUNTER_COLORS).map(([name, color]) => (
        <Card key={name} accessible style={styles.counter}>
          <AppText variant="title" color={color}>
            {counts[name]}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {t(`moderation.counts.${name}`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  counters: { flexDirection: 'row', gap: spacing.sm, marginVertical: spacing.gutter / 2 },
  counter: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});

export default QueueCounters;
