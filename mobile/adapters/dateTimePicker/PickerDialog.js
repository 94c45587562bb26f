import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { colors, radii, spacing } from '../../constants/theme';

/** Not a `Sheet`, whose drag gesture would compete with the picker's wheels. */
const PickerDialog = ({ title, onConfirm, onCancel, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={[styles.dialog, { paddingBottom: insets.bottom + spacing.sm }]}>
          <View style={styles.header}>
            <Button label={t('common.cancel')} variant="ghost" size="small" onPress={onCancel} />
            <AppText variant="subheading" align="center" style={styles.title}>
              {title}
            </AppText>
            <Button label={t('common.done')} size="small" onPress={onConfirm} />
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  dialog: {
    alignItems: 'center',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  header: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  title: { flex: 1 },
});

export default PickerDialog;
