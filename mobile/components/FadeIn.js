import { View } from 'react-native';
import { View as AnimatableView } from 'react-native-animatable';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 240;
const FADE_UP = { from: { opacity: 0, translateY: 12 }, to: { opacity: 1, translateY: 0 } };

const FadeIn = ({ delayMs = 0, ...viewProps }) => {
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) return <View {...viewProps} />;

  return (
    <AnimatableView
      animation={FADE_UP}
      duration={DURATION_MS}
      delay={delayMs}
      easing="ease-out"
      useNativeDriver
      {...viewProps}
    />
  );
};

export default FadeIn;
