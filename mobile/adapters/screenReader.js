import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  // Without `queue`, VoiceOver speaks only the last of several errors that appear together.
  announceText: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),

  moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
