import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A sheet or a modal lies above every screen, so it would cover one that a link opens. */
export const useCloseOnBlur = (onClose, isOpen = true) => {
  const navigation = useNavigation();

  useEffect(() => {
    if (!isOpen) return undefined;
    return navigation.addListener('blur', () => onClose());
  }, [isOpen, navigation, onClose]);
};
