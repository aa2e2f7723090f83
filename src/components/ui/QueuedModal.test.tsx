import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import MockModal from '../../../test/support/native/mocks/modal';
import { ModalQueueProvider, PRESENTATION_TIMEOUT_MS, QueuedModal } from './QueuedModal';

const renderModals = (names) => (
  <ModalQueueProvider>
    {names.map((name) => (
      <QueuedModal key={name}>
        <Text>{name}</Text>
      </QueuedModal>
    ))}
  </ModalQueueProvider>
);

it('shows only the modal that mounted first', () => {
  render(renderModals(['first', 'second']));

  expect(screen.getByText(/first|second/)).toHaveTextContent('first');
});

it('shows the next modal after the first unmounts', async () => {
  render(renderModals(['first', 'second']));

  screen.rerender(renderModals(['second']));

  expect(await screen.findByText('second')).toBeVisible();
});

describe('on iOS', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('shows the modal after the system sheet closes', () => {
    MockModal.mockIsBlocked = true;
    render(renderModals(['notice']));
    MockModal.mockIsBlocked = false;

    act(() => jest.advanceTimersByTime(PRESENTATION_TIMEOUT_MS));

    expect(screen.getByText('notice')).toBeOnTheScreen();
  });

  it('does not remount a modal that was presented', () => {
    render(renderModals(['notice']));
    const element = screen.getByText('notice');

    act(() => jest.advanceTimersByTime(PRESENTATION_TIMEOUT_MS));

    expect(element).toBeOnTheScreen();
  });
});
