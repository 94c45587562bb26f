import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing, withAlpha } from '../../../constants/theme';
import { SHORTCUTS } from '../shortcuts';

export const SHORTCUT_SIZE = 56;

const ShortcutRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ labelKey, icon, color, routeName, requiresWrite }) => (
        <Touchable
          key={labelKey}
          requiresWrite={requiresWrite}
          onPress={() => navigation.navigate(routeName)}
          style={styles.shortcut}
        >
          <View style={[styles.circle, { backgroundColor: withAlpha(colors[color], 0.16) }]}>
            <Icon name={icon} size={26} color={color} />
          </View>
          <AppText variant="caption" align="center">
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  circle: {
    width: SHORTCUT_SIZE,
    height: SHORTCUT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default ShortcutRow;
