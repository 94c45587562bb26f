import { View } from 'react-native';

import { colors, radii } from '../constants/theme';

const Skeleton = ({ width = '100%', height = 14, radius = radii.sm, style }) => (
  <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.input }, style]} />
);

export default Skeleton;
