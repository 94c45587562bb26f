import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../constants/theme';
import { createFocusRequest, ErrorFocusContext } from '../context/ErrorFocusContext';
import { useAdapters } from '../hooks/useAdapters';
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
  const { screenReader } = useAdapters();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [focusRequest, setFocusRequest] = useState(null);

  const submitForm = async () => {
    await onSubmit();
    setFocusRequest(createFocusRequest(screenReader));
  };

  return (
    <Screen avoidsKeyboard={false} {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ErrorFocusContext value={focusRequest}>{children}</ErrorFocusContext>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <FooterBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <ErrorNotice error={error} />
          {footerContent}
          <Button
            label={submitLabel}
            onPress={submitForm}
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
