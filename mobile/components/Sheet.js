import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../constants/theme';
import { SheetContext } from '../context/SheetContext';
import { useAdapters } from '../hooks/useAdapters';
import { useCloseOnBlur } from '../hooks/useCloseOnBlur';
import AppText from './AppText';
import SheetBackdrop from './SheetBackdrop';

// The library's own background and handle announce themselves in English.
const renderBackground = ({ style }) => <View style={[style, styles.background]} />;
const renderHandle = () => <View style={styles.handle} />;

/** A controlled bottom sheet that is as tall as its content. */
const Sheet = ({ isOpen, onClose, title, children }) => {
  const { t } = useTranslation();
  const { screenReader } = useAdapters();
  const registerOpenSheet = useContext(SheetContext);
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const headingRef = useRef(null);
  const isPresentedRef = useRef(false);
  useCloseOnBlur(onClose, isOpen);

  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen, registerOpenSheet]);

  useEffect(() => {
    // Dismiss only a presented sheet, or the library ignores the following present().
    if (!isOpen && !isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current.present();
    } else {
      modalRef.current.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  // The sheet mounts below the screen's edge, where a screen reader cannot focus it.
  const handleSnap = (snapIndex) => {
    if (snapIndex === 0 && headingRef.current) screenReader.moveFocus(headingRef.current);
  };

  const handleDismiss = () => {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={handleSnap}
      onDismiss={handleDismiss}
      topInset={insets.top + spacing.lg}
      backdropComponent={SheetBackdrop}
      backgroundComponent={renderBackground}
      handleComponent={renderHandle}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.md },
            !isOpen && styles.closing,
          ]}
        >
          {title ? (
            <AppText ref={headingRef} role="heading" variant="heading">
              {title}
            </AppText>
          ) : (
            <View
              ref={headingRef}
              accessible
              role="heading"
              aria-label={t('common.more')}
              style={styles.invisibleHeading}
            />
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  content: { gap: spacing.gutter, paddingHorizontal: spacing.md },
  invisibleHeading: { position: 'absolute', top: 0, left: 0, right: 0, height: 1 },
  // A second tap during the closing animation must not repeat an action.
  closing: { pointerEvents: 'none' },
});

export default Sheet;
