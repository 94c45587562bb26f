import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { colors, radii, sizes, spacing, typography, withAlpha } from '../constants/theme';

// iOS makes the selection highlight translucent itself. Android draws `selectionColor` as given.
const ANDROID_SELECTION_COLOR = withAlpha(colors.primary, 0.35);

/** The themed text box. Inside a sheet, pass BottomSheetTextInput as `InputComponent`. */
const Input = ({
  InputComponent = TextInput,
  hasError = false,
  multiline,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputComponent
      multiline={multiline}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textSecondary}
      selectionColor={Platform.OS === 'android' ? ANDROID_SELECTION_COLOR : colors.primary}
      selectionHandleColor={colors.primary}
      cursorColor={colors.primary}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        multiline && styles.multiline,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.input,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { lineHeight: 24, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary, outlineStyle: 'solid', outlineWidth: 0 },
  invalid: { borderColor: colors.danger },
});

export default Input;
