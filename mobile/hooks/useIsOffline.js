import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnlineState = (listener) => onlineManager.subscribe(listener);
const getIsOffline = () => !onlineManager.isOnline();

export const useIsOffline = () => useSyncExternalStore(subscribeToOnlineState, getIsOffline);
