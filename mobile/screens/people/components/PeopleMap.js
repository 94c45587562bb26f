import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import IconButton from '../../../components/IconButton';
import LocationMap from '../../../components/location/LocationMap';
import { radii, spacing } from '../../../constants/theme';

// Wide enough for the suburbs, where most members live.
const METRO_ZOOM = 9.25;
const WINDOW_HEIGHT_SHARES = { collapsed: 0.28, expanded: 0.58 };

const PeopleMap = ({ center, cells, onCellsPress }) => {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const height = Math.round(
    windowHeight * WINDOW_HEIGHT_SHARES[isExpanded ? 'expanded' : 'collapsed'],
  );

  return (
    <View style={isUnavailable && styles.unavailable}>
      <LocationMap
        center={center}
        zoom={METRO_ZOOM}
        cells={cells}
        onCellsPress={onCellsPress}
        onUnavailable={() => setIsUnavailable(true)}
        accessibilityLabel={t('people.map.label')}
        style={[styles.map, { height }]}
      />
      {!isUnavailable && (
        <IconButton
          variant="overlay"
          icon={isExpanded ? 'contract-outline' : 'expand-outline'}
          label={t(isExpanded ? 'people.map.collapse' : 'people.map.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.sizeButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { borderRadius: radii.lg },
  // LocationMap's notice has margins of its own.
  unavailable: { marginHorizontal: -spacing.md },
  sizeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});

export default PeopleMap;
