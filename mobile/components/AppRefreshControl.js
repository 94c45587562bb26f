import { RefreshControl } from 'react-native';

import { colors } from '../constants/theme';

const AppRefreshControl = (controlProps) => (
  <RefreshControl
    tintColor={colors.primary}
    colors={[colors.primary]}
    progressBackgroundColor={colors.surface}
    {...controlProps}
  />
);

export default AppRefreshControl;
