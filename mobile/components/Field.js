import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { ErrorFocusContext } from '../context/ErrorFocusContext';
import { useScreenReaderAlert } from '../hooks/useScreenReaderAlert';
import AppText from './AppText';

/** The frame of a form control: label and counter above, error or hint below. */
const Field = ({
  label,
  isOptional = false,
  error,
  hint,
  counter,
  isOverLimit = false,
  style,
  children,
}) => {
  const { t } = useTranslation();
  const errorRef = useRef(null);
  const focusRequest = useContext(ErrorFocusContext);
  const errorLabel = error && label ? `${label}, ${error}` : error;
  useScreenReaderAlert(errorLabel);

  useEffect(() => {
    if (errorRef.current) focusRequest?.claimFocus(errorRef.current);
  }, [focusRequest]);

  return (
    <View style={[styles.field, style]}>
      {Boolean(label || counter) && (
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {isOptional && (
            <AppText variant="caption" color="textSecondary">
              {t('common.optional')}
            </AppText>
          )}
          <AppText
            variant="caption"
            color={isOverLimit ? 'dangerText' : 'textSecondary'}
            style={styles.counter}
          >
            {counter}
          </AppText>
        </View>
      )}
      {children}
      {Boolean(error) && (
        <AppText
          ref={errorRef}
          role="alert"
          aria-label={errorLabel}
          variant="small"
          color="dangerText"
        >
          {error}
        </AppText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  counter: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});

export default Field;
