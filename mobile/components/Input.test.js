import { render, screen } from '@testing-library/react-native';
import { Platform, processColor } from 'react-native';

import Input from './Input';

const getOpacity = (color) => (processColor(color) >>> 24) / 255;

test('has a translucent selection highlight on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<Input aria-label="Title" />);

  expect(getOpacity(screen.getByLabelText('Title').props.selectionColor)).toBeLessThan(0.5);
});
