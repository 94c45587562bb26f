import { openURL } from 'expo-linking';

import { showErrorToast } from './toast';

export const openExternalUrl = (url) => openURL(url).catch(showErrorToast);
