import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from './useAdapters';

/** Announces `text` when it appears or changes. On a phone, the role `alert` does not. */
export const useScreenReaderAlert = (text) => {
  const { screenReader } = useAdapters();
  const navigation = useNavigation();

  useEffect(() => {
    // A refetch can also fail on a screen that is mounted but covered.
    if (text && navigation.isFocused()) screenReader.announceText(text);
  }, [text, navigation, screenReader]);
};
