import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const playLightHaptic = () => impactAsync(ImpactFeedbackStyle.Light);
