import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import TabButton from './TabButton';
import { TABS } from './tabs';

const CORNER_RADIUS = 25;

const TabBar = ({ state, navigation, insets }) => {
  const selectTab = (route) => {
    // A list listens for this event to scroll to its top on a second tap.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={TABS[route.name]}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: colors.tabBar,
  },
});

export default TabBar;
