import { render, screen } from '@testing-library/react-native';

import { BareInput } from './BareInput';

it.each(['decimal', 'numeric'] as const)('gives the %s keypad a Done key', (inputMode) => {
  render(<BareInput aria-label="Amount" inputMode={inputMode} />);

  expect(screen.getByLabelText('Amount')).toHaveProp('enterKeyHint', 'done');
});
