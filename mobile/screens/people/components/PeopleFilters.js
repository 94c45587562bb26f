import { INDUSTRIES, INTERESTS } from '@guzhi/contract/users';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import ChipGroup from '../../../components/ChipGroup';
import { spacing } from '../../../constants/theme';
import FilterChip from './FilterChip';
import SchoolSearch from './SchoolSearch';

const KEY_FILTERS = [
  { name: 'interest', icon: 'heart-outline', values: INTERESTS, labelsKey: 'onboarding.interests' },
  {
    name: 'industry',
    icon: 'briefcase-outline',
    values: INDUSTRIES,
    labelsKey: 'onboarding.industries',
  },
];

const PeopleFilters = ({ cityId, criteria, onChange }) => {
  const { t } = useTranslation();

  const renderKeyFilter = ({ name, icon, values, labelsKey }) => {
    const getLabel = (value) => t(`${labelsKey}.${value}`);
    const options = values.map((value) => ({ value, label: getLabel(value) }));
    return (
      <FilterChip
        key={name}
        label={t(`people.filters.${name}`)}
        icon={icon}
        valueLabel={criteria[name] && getLabel(criteria[name])}
        onChange={(value) => onChange({ [name]: value })}
        renderOptions={(selectValue) => (
          <ChipGroup options={options} value={criteria[name]} onChange={selectValue} />
        )}
      />
    );
  };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {KEY_FILTERS.map(renderKeyFilter)}
      <FilterChip
        label={t('people.filters.school')}
        icon="school-outline"
        valueLabel={criteria.school}
        onChange={(school) => onChange({ school })}
        renderOptions={(selectValue) => <SchoolSearch cityId={cityId} onSelect={selectValue} />}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});

export default PeopleFilters;
