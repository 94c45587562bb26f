import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

const HomeSearchBar = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('Search')} style={styles.bar}>
      <Icon name="search" size={18} color="textSecondary" />
      <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.prompt}>
        {t('search.homePrompt')}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
  prompt: { flex: 1 },
});

export default HomeSearchBar;
