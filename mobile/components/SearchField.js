import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

const SearchField = ({ value, onChangeText, placeholder, style, ...inputProps }) => {
  const { t } = useTranslation();

  return (
    <View style={[styles.field, style]}>
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      <Icon name="search" size={18} color="textSecondary" style={styles.searchIcon} />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          size={18}
          color="textSecondary"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: sizes.touchTarget },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});

export default SearchField;
