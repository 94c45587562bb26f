import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import { sizes, spacing } from '../../../constants/theme';

/** The heading of the list. `cellIds` limits the count to a selected cluster. */
const MemberCount = ({ cells, cellIds, onClearCells }) => {
  const { t } = useTranslation();
  const count = cells
    .filter((cell) => !cellIds || cellIds.includes(cell.id))
    .reduce((sum, cell) => sum + cell.count, 0);
  if (count === 0) return null;

  return (
    <View style={styles.row}>
      <AppText role="heading" variant="subheading">
        {t('people.memberCount', { count })}
      </AppText>
      {cellIds && <Chip label={t('people.map.selectedArea')} isSelected onRemove={onClearCells} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default MemberCount;
