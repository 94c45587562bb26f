import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, radii, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const VISIBILITY_MS = 3000;

const ICONS = {
  success: { name: 'checkmark-circle', color: 'primary' },
  info: { name: 'information-circle', color: 'amber' },
  error: { name: 'alert-circle', color: 'dangerText' },
};

const renderToast = ({ type, text1, isVisible }) => (
  <View aria-hidden={!isVisible} style={styles.toast}>
    <Icon {...ICONS[type]} />
    <AppText variant="small" style={styles.text}>
      {text1}
    </AppText>
  </View>
);

const TOAST_CONFIG = { success: renderToast, info: renderToast, error: renderToast };

const ToastHost = () => {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + sizes.header}
      visibilityTime={VISIBILITY_MS}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gutter,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  text: { flexShrink: 1 },
});

export default ToastHost;
