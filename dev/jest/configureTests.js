import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// React Query updates components from a timer, which is outside every act() scope of a test.
notifyManager.setNotifyFunction((notify) => act(() => notify()));

beforeEach(() => AsyncStorage.clear());
