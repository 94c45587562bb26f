import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { CONTENT_ROUTE_NAMES } from '../constants/contentTypes';

/** Returns `openContent({type, id})`. It pushes, so Back returns from one post to another. */
export const useOpenContent = () => {
  const navigation = useNavigation();

  return useCallback(
    ({ type, id }) => navigation.dispatch(StackActions.push(CONTENT_ROUTE_NAMES[type], { id })),
    [navigation],
  );
};
