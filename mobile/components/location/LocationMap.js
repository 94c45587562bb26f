import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import Notice from '../Notice';

/** The map adapter, or a notice when it has no access token or no tiles. */
const LocationMap = ({ unavailableText, onUnavailable, ...mapProps }) => {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const [isUnavailable, setIsUnavailable] = useState(false);

  const handleUnavailable = () => {
    setIsUnavailable(true);
    onUnavailable?.();
  };

  return isUnavailable ? (
    <Notice
      icon="map"
      text={unavailableText ?? t('location.mapUnavailable')}
      style={styles.notice}
    />
  ) : (
    <MapView onUnavailable={handleUnavailable} {...mapProps} />
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.md, marginVertical: spacing.xs },
});

export default LocationMap;
