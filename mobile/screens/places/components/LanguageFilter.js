import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionSheet from '../../../components/ActionSheet';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import { getServiceLanguageOptions } from '../categories';

const LanguageFilter = ({ value, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const color = value ? 'primary' : 'textSecondary';

  const options = [
    { value: null, label: t('places.anyLanguage') },
    ...getServiceLanguageOptions(t),
  ];
  const actions = options.map((option) => ({
    label: option.label,
    icon: option.value === value ? 'radio-button-on' : 'radio-button-off',
    onPress: () => onChange(option.value),
  }));

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.button}>
        <AppText variant="label" color={color}>
          {value ? t(`places.serviceLanguages.${value}`) : t('places.languageFilter')}
        </AppText>
        <Icon name="chevron-down" size={14} color={color} />
      </Touchable>
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('places.serviceIn')}
        actions={actions}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});

export default LanguageFilter;
