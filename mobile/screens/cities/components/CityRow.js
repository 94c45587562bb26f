import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { colors, spacing } from '../../../constants/theme';
import { useLocalizedName } from '../../../hooks/useLocalizedName';

const CityRow = ({ city, isSelected, isSaving, onSelect }) => {
  const { t, i18n } = useTranslation();
  const getChineseName = useLocalizedName('zh');
  const isEnglish = i18n.language === 'en';
  const name = isEnglish ? city.nameEn : getChineseName(city);
  const otherName = isEnglish ? getChineseName(city) : city.nameEn;
  const region = isEnglish ? city.region : getChineseName(city, 'region');
  const country = t(`cities.countries.${city.countryCode}`, { defaultValue: city.countryCode });
  const area = [region, country].filter(Boolean).join(' · ');

  return (
    <Touchable
      aria-label={t(isSelected ? 'cities.selectedRowLabel' : 'cities.rowLabel', { name, area })}
      onPress={() => onSelect(city)}
      style={styles.row}
    >
      <View style={styles.text}>
        <View style={styles.names}>
          <AppText variant="subheading" color={isSelected ? 'primary' : 'text'}>
            {name}
          </AppText>
          {otherName !== name && <AppText color="textSecondary">{otherName}</AppText>}
        </View>
        <AppText variant="caption" color="textSecondary">
          {area}
        </AppText>
      </View>
      {isSaving && <ActivityIndicator color={colors.primary} />}
      {isSelected && !isSaving && <Icon name="checkmark-circle" size={22} color="primary" />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default memo(CityRow);
