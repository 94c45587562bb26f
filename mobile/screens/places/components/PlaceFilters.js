import { PLACE_SORTS } from '@guzhi/contract/places';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import ChipRow from '../../../components/ChipRow';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import { getCategoryOptions } from '../categories';
import LanguageFilter from './LanguageFilter';

const PlaceFilters = ({ filter, onChange }) => {
  const { t } = useTranslation();
  const categoryOptions = [
    { value: null, label: t('places.allCategories') },
    ...getCategoryOptions(t),
  ];

  const renderSort = (sort) => {
    const isSelected = sort === filter.sort;
    return (
      <Touchable
        key={sort}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange({ sort })}
        style={styles.sort}
      >
        <AppText
          variant={isSelected ? 'label' : 'small'}
          color={isSelected ? 'primary' : 'textSecondary'}
        >
          {t(`places.sorts.${sort}`)}
        </AppText>
      </Touchable>
    );
  };

  return (
    <>
      <ChipRow
        label={t('places.category')}
        options={categoryOptions}
        value={filter.category}
        onChange={(category) => onChange({ category })}
      />
      <View style={styles.toolbar}>
        <View role="radiogroup" aria-label={t('places.sortBy')} style={styles.sorts}>
          {PLACE_SORTS.map(renderSort)}
        </View>
        <LanguageFilter
          value={filter.serviceLanguage}
          onChange={(serviceLanguage) => onChange({ serviceLanguage })}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  sorts: { flexDirection: 'row' },
  sort: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});

export default PlaceFilters;
