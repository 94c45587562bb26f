import { AccessibilityInfo } from 'react-native';

import { screenReader } from './screenReader';

test('queues an announcement behind the current speech', () => {
  screenReader.announceText('Text');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Text', {
    queue: true,
  });
});

test('sends the focus event to the element', () => {
  const element = {};

  screenReader.moveFocus(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
});
