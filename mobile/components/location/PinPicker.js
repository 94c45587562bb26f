import { computeDistanceM } from '@guzhi/contract/distance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { ZOOM_LEVELS } from '../../constants/map';
import { spacing } from '../../constants/theme';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { usePositionRequest } from '../../hooks/usePositionRequest';
import { formatCoordinates } from '../../utils/distance';
import AlertNotice from '../AlertNotice';
import AppText from '../AppText';
import Button from '../Button';
import Screen from '../Screen';
import LocationMap from './LocationMap';

const FAR_FROM_CITY_METERS = 100_000;

/** A full-screen dialog: mount it to open it. */
const PinPicker = ({ city, address, instruction, initialPin, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const [movedPin, setMovedPin] = useState(null);
  const [hasMap, setHasMap] = useState(true);
  const { position: devicePosition, failure, isLocating, requestPosition } = usePositionRequest();
  const focus = devicePosition ?? initialPin;
  const pin = movedPin ?? focus;
  const isFarFromCity = Boolean(pin) && computeDistanceM(city, pin) > FAR_FROM_CITY_METERS;

  const movePinToDevice = () =>
    requestPosition(undefined, {
      onSuccess: (result) => result.status === 'granted' && setMovedPin(result),
    });

  const confirmPin = () => {
    onConfirm(pin);
    onClose();
  };

  const footer = (
    <>
      {failure && <AlertNotice text={t(`location.failures.${failure}`)} />}
      {isFarFromCity && <AlertNotice text={t('location.farFromCity')} />}
      <Button
        variant="secondary"
        icon="locate"
        label={t('location.useMyLocation')}
        isLoading={isLocating}
        onPress={movePinToDevice}
      />
      <Button label={t('location.confirmPin')} disabled={!pin} onPress={confirmPin} />
    </>
  );

  useCloseOnBlur(onClose);

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen
        title={t('location.pickerTitle')}
        onBack={onClose}
        avoidsKeyboard={false}
        footer={footer}
      >
        <View style={styles.summary}>
          {Boolean(address) && (
            <AppText variant="subheading" numberOfLines={2}>
              {address}
            </AppText>
          )}
          {hasMap && (
            <AppText variant="small" color="textSecondary">
              {instruction}
            </AppText>
          )}
        </View>
        <LocationMap
          center={focus ?? city}
          zoom={focus ? ZOOM_LEVELS.street : ZOOM_LEVELS.city}
          pin={pin}
          onPinChange={setMovedPin}
          accessibilityLabel={t('location.pickerTitle')}
          unavailableText={t(initialPin ? 'location.noMap.withPin' : 'location.noMap.withoutPin')}
          onUnavailable={() => setHasMap(false)}
          style={styles.map}
        />
        <AppText variant="caption" color="textSecondary" align="center" style={styles.coordinates}>
          {pin ? formatCoordinates(pin) : t('location.noPin')}
        </AppText>
      </Screen>
    </Modal>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.gutter },
  map: { flex: 1 },
  coordinates: { padding: spacing.sm },
});

export default PinPicker;
