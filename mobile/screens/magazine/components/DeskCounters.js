import { ARTICLE_STATUSES } from '@guzhi/contract/articles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { colors, spacing } from '../../../constants/theme';

const STATUS_ICONS = {
  draft: { name: 'document-text', color: 'amber' },
  published: { name: 'checkmark-circle', color: 'primary' },
};

/** One counter a status. The counters are also the tabs of the list below them. */
const DeskCounters = ({ counts, selectedStatus, onSelect }) => {
  const { t } = useTranslation();

  return (
    <View role="tablist" style={styles.row}>
      {ARTICLE_STATUSES.map((status) => (
        <Card
          key={status}
          role="tab"
          aria-selected={status === selectedStatus}
          onPress={() => onSelect(status)}
          style={[styles.counter, status === selectedStatus && styles.selected]}
        >
          <View style={styles.figure}>
            <AppText variant="display">{counts?.[status] ?? '–'}</AppText>
            <Icon size={22} {...STATUS_ICONS[status]} />
          </View>
          <AppText variant="label">{t(`magazine.desk.counters.${status}`)}</AppText>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gutter, marginVertical: spacing.sm },
  counter: { flex: 1, paddingVertical: spacing.gutter },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

export default DeskCounters;
