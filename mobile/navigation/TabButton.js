import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { colors, gradients, radii, sizes, spacing } from '../constants/theme';

// The bar's height is fixed, as on the system's own tab bars.
const MAX_FONT_SCALE = 1.2;

const TabButton = ({ tab: { icon, labelKey, isRaised }, isSelected, onPress }) => {
  const { t } = useTranslation();
  const color = isSelected ? 'primary' : 'textSecondary';
  const iconName = isSelected ? icon : `${icon}-outline`;

  return (
    <Touchable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      {isRaised ? (
        <View style={styles.raisedRing}>
          <LinearGradient colors={gradients.primary} style={styles.raisedCircle}>
            <Icon name={iconName} size={26} color="onPrimary" />
          </LinearGradient>
        </View>
      ) : (
        <Icon name={iconName} size={24} color={color} />
      )}
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t(labelKey)}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
  raisedRing: {
    position: 'absolute',
    bottom: 22,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
  },
  raisedCircle: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.floatingButton / 2,
  },
});

export default TabButton;
