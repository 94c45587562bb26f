import { Platform } from 'react-native';

import { openExternalUrl } from './externalLinks';

// A geo: URI ends its label at the first parenthesis, which encodeURIComponent leaves as it is.
const encodeLabel = (name) => encodeURIComponent(name.replace(/[()]/g, ' '));

/** Opens Apple Maps on iOS, and the user's default maps app on Android. */
export const openDirections = ({ lat, lng, name }) =>
  openExternalUrl(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}&q=${encodeLabel(name)}`
      : `geo:${lat},${lng}?q=${lat},${lng}(${encodeLabel(name)})`,
  );
