import { computeDistanceM } from '@guzhi/contract/distance';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { geocodeAddress } from '../services/geocodingApi';

const POSTCODE_RADIUS_M = 3000;

// After a small edit of the address, the earlier pin is more exact than its postcode's centre.
const selectSuggestedPin = (match, pin) => {
  if (!match || !pin) return match ?? pin;
  const isPinInPostcode =
    match.precision === 'postcode' && computeDistanceM(match, pin) <= POSTCODE_RADIUS_M;
  return isPinInPostcode ? pin : match;
};

/** The form values that useAddressPin owns. `record[name]` is the address of a saved record. */
export const getPinValues = (record, name) => ({
  lat: record?.lat ?? null,
  lng: record?.lng ?? null,
  geocodeId: record?.geocodeId ?? null,
  pinnedAddress: record?.[name] ?? null,
});

/**
 * Keeps a form's `lat` and `lng` in step with its address field `name`. A pin is valid only for
 * the address that it was set for, and only a match of precision `address` needs no confirmation.
 */
export const useAddressPin = ({ form, name, city }) => {
  const { control, getValues, setValue } = form;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isResolving, setIsResolving] = useState(false);
  const [addressText, lat, lng, pinnedAddress] = useWatch({
    control,
    name: [name, 'lat', 'lng', 'pinnedAddress'],
  });

  const getAddress = () => getValues(name).trim();
  const hasUnpinnedAddress = () =>
    getAddress() !== '' && getAddress() !== getValues('pinnedAddress');

  const setPin = (pin) => {
    setValue('lat', pin.lat, { shouldDirty: true });
    setValue('lng', pin.lng, { shouldDirty: true });
    setValue('geocodeId', pin.geocodeId ?? null);
    setValue('pinnedAddress', getAddress());
  };

  const search = useMutation({
    mutationFn: (address) => geocodeAddress({ address, cityId: city.id }),
    onSuccess: (match, address) => {
      const isCurrent = address === getAddress() && hasUnpinnedAddress();
      if (isCurrent && match.precision === 'address') setPin(match);
    },
  });

  // A failure is shown from `search.error`, and leaves the manual pin available.
  const searchAddress = async () => {
    if (hasUnpinnedAddress()) await search.mutateAsync(getAddress()).catch(() => {});
  };

  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  /** Call before submitting. Resolves to false when it opened the picker instead. */
  const resolvePin = async () => {
    setIsResolving(true);
    await searchAddress();
    setIsResolving(false);
    if (!hasUnpinnedAddress()) return true;
    openPicker();
    return false;
  };

  const address = addressText.trim();
  const isPinned = pinnedAddress === address;
  const isSearchCurrent = !isPinned && search.variables === address;
  const pin = lat === null ? null : { lat, lng };
  const match = isSearchCurrent ? search.data : undefined;

  return {
    control,
    name,
    city,
    address,
    pin,
    isPinned,
    match,
    suggestedPin: selectSuggestedPin(match, pin),
    searchError: isSearchCurrent ? search.error : null,
    isSearching: search.isPending,
    isResolving,
    isPickerOpen,
    openPicker,
    closePicker: () => setIsPickerOpen(false),
    searchChangedAddress: () => !isSearchCurrent && searchAddress(),
    resolvePin,
    setPin,
  };
};
