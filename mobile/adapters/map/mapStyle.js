import { colors, withAlpha } from '../../constants/theme';

/** Shows a city's central districts on a phone. */
export const DEFAULT_ZOOM = 11;

export const MARKER_RADIUS = 8;
export const SELECTED_MARKER_RADIUS = 12;

export const CLUSTER_RADIUS = 60;
export const BUBBLE_HALO = { width: 5, color: withAlpha(colors.primary, 0.3) };

/** Pairs of minimum count and radius. */
export const BUBBLE_RADIUS_STOPS = [
  [0, 16],
  [10, 20],
  [100, 24],
  [1000, 28],
];
