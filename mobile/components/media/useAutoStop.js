import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes } from '../../constants/theme';

const VISIBILITY_CHECK_INTERVAL_MS = 250;

let stopActivePlayer = null;

const activatePlayer = (stop) => {
  stopActivePlayer?.();
  stopActivePlayer = stop;
  return () => {
    if (stopActivePlayer === stop) stopActivePlayer = null;
  };
};

/** Calls `stop` when another player mounts, the screen loses focus or the view scrolls away. */
export const useAutoStop = (viewRef, stop) => {
  const isFocused = useIsFocused();
  const windowHeight = useWindowDimensions().height;

  useEffect(() => activatePlayer(stop), [stop]);

  useEffect(() => {
    if (!isFocused) stop();
  }, [isFocused, stop]);

  // A list's viewability callback would miss a video in its header or in a plain scroll view.
  useEffect(() => {
    const stopIfHidden = (left, top, width, height) => {
      if (top + height < sizes.header || top > windowHeight - sizes.tabBar) stop();
    };
    const timer = setInterval(
      () => viewRef.current?.measureInWindow(stopIfHidden),
      VISIBILITY_CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [viewRef, windowHeight, stop]);
};
