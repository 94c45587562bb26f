import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../constants/theme';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import FooterBar from './FooterBar';
import Screen from './Screen';

// Below the caret, this leaves room for the input's padding and one row of suggestions.
const CARET_CLEARANCE = spacing.lg + sizes.touchTarget;

/** Keeps the focused input and the submit button above the keyboard. `error` is an ApiError. */
const FormScreen = ({
  submitLabel,
  onSubmit,
  isSubmitting,
  requiresWrite = true,
  error,
  footerContent,
  children,
  ...screenProps
}) => {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen avoidsKeyboard={false} {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <FooterBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <ErrorNotice error={error} />
          {footerContent}
          <Button
            label={submitLabel}
            onPress={onSubmit}
            isLoading={isSubmitting}
            requiresWrite={requiresWrite}
          />
        </FooterBar>
      </KeyboardStickyView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.md, paddingBottom: spacing.xl },
});

export default FormScreen;
