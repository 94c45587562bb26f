import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useUpdateMe } from '../../../hooks/useUpdateMe';
import { showErrorToast } from '../../../utils/toast';

/** Returns a choice to the form that the `returnTo` parameter names, or else saves it at once. */
export const useCitySelection = () => {
  const navigation = useNavigation();
  const { returnTo, cityId } = useRoute().params ?? {};
  const user = useCurrentUser();
  const { mutate: updateMe, isPending, variables } = useUpdateMe();

  const selectCity = useCallback(
    (city) => {
      if (returnTo) {
        navigation.popTo(returnTo, { pickedCity: city }, { merge: true });
        return;
      }
      updateMe(
        { cityId: city.id },
        { onSuccess: () => navigation.goBack(), onError: (error) => showErrorToast(error) },
      );
    },
    [navigation, returnTo, updateMe],
  );

  return {
    selectCity,
    selectedCityId: returnTo ? cityId : user.cityId,
    savingCityId: isPending ? variables.cityId : null,
  };
};
