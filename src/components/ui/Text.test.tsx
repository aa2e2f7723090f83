import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

it('sets no line height on text that shrinks to fit', () => {
  render(<Text adjustsFontSizeToFit>12.00</Text>);

  expect(StyleSheet.flatten(screen.getByText('12.00').props.style).lineHeight).toBeUndefined();
});
