import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

const ScreenHeader = ({
  title,
  isTab,
  hasBackButton = !isTab,
  onBack,
  headerLeft,
  headerRight,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={[styles.header, hasBackButton && styles.headerWithBackButton]}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          size={26}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={[styles.titleRow, isTab && title ? styles.fullTitle : styles.shrinkingTitle]}>
        {headerLeft}
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </AppText>
        )}
      </View>
      {headerRight}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  headerWithBackButton: { paddingLeft: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: spacing.sm,
  },
  // A tab's title is short, so a long city name beside it shrinks instead.
  fullTitle: { flexGrow: 1 },
  shrinkingTitle: { flex: 1 },
  title: { flexShrink: 1 },
});

export default ScreenHeader;
