import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import Icon from '../../../components/Icon';
import { spacing } from '../../../constants/theme';
import { useIsOffline } from '../../../hooks/useIsOffline';

const STATE_STYLES = {
  going: { icon: 'checkmark-circle', color: 'primary' },
  waitlist: { icon: 'hourglass', color: 'amber' },
};

/** An attendee's state and cancel button. A suspended user may cancel too. */
const RsvpStatus = ({ event, isSignUpClosed, onCancel }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { rsvpState, waitlistPosition, waitlistCount } = event;
  const { icon, color } = STATE_STYLES[rsvpState];

  // With a user waiting behind, a new sign-up would not restore the same position.
  const isIrreversible = isSignUpClosed || waitlistCount > (waitlistPosition ?? 0);

  return (
    <View style={styles.row}>
      <Icon name={icon} size={24} color={color} />
      <AppText
        variant="subheading"
        color={color}
        accessibilityLiveRegion="polite"
        style={styles.status}
      >
        {t(`events.rsvp.${rsvpState}.status`, { position: waitlistPosition })}
      </AppText>
      <Button
        label={t(`events.rsvp.${rsvpState}.cancel`)}
        variant="secondary"
        disabled={isOffline}
        onPress={isIrreversible ? () => setIsConfirming(true) : onCancel}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('events.rsvp.confirmTitle')}
        message={t(isSignUpClosed ? 'events.rsvp.closedMessage' : 'events.rsvp.confirmMessage')}
        confirmLabel={t('events.rsvp.confirmAction')}
        onConfirm={onCancel}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1 },
});

export default RsvpStatus;
