import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import FormTextField from '../FormTextField';
import Notice from '../Notice';
import MapPreview from './MapPreview';
import PinPicker from './PinPicker';

const describeSearch = ({ match, searchError }, t) => {
  if (match) return t('location.search.uncertain');
  if (searchError?.code === 'address_not_found') return t('location.search.notFound');
  return searchError ? t('location.search.failed') : null;
};

/** An address input with its pin. `addressPin` is the result of useAddressPin. */
const AddressField = ({ addressPin, ...textFieldProps }) => {
  const { t } = useTranslation();
  const { control, name, city, address, pin, isPinned, isSearching, openPicker } = addressPin;
  const searchMessage = describeSearch(addressPin, t);

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name={name}
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="search"
        onBlur={addressPin.searchChangedAddress}
        onSubmitEditing={addressPin.resolvePin}
        {...textFieldProps}
      />
      {searchMessage && <Notice icon="location" text={searchMessage} />}
      {isPinned ? (
        <>
          <MapPreview position={pin} label={t('location.adjustPin')} onPress={openPicker} />
          <AppText variant="caption" color="textSecondary">
            {t('location.pinned')}
          </AppText>
        </>
      ) : (
        <Button
          variant="secondary"
          size="small"
          icon="map-outline"
          label={isSearching ? t('location.search.pending') : t('location.openPicker')}
          isLoading={isSearching}
          onPress={openPicker}
        />
      )}
      {addressPin.isPickerOpen && (
        <PinPicker
          city={city}
          address={address}
          instruction={searchMessage ?? t('location.pickerInstruction')}
          initialPin={addressPin.suggestedPin}
          onConfirm={addressPin.setPin}
          onClose={addressPin.closePicker}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});

export default AddressField;
