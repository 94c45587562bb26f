import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../constants/theme';

/** Decorative: the control around it carries the label. `color` is a key of `colors`. */
const Icon = ({ name, size = 20, color = 'text', style }) => (
  <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />
);

export default Icon;
