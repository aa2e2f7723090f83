import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SheetProvider, useHiddenBackground } from './SheetProvider';

function Background({ isSheetOpen }: { isSheetOpen: boolean }) {
  useHiddenBackground(isSheetOpen);
  return <Text>Cart</Text>;
}

it('hides the screen from screen readers while a sheet is open', () => {
  render(<Background isSheetOpen />, { wrapper: SheetProvider });

  expect(screen.queryByText('Cart')).toBeNull();
});

it('exposes the screen again when the sheet closes', () => {
  render(<Background isSheetOpen />, { wrapper: SheetProvider });

  screen.rerender(<Background isSheetOpen={false} />);

  expect(screen.getByText('Cart')).toBeOnTheScreen();
});
