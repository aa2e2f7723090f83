import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ModalQueueProvider, QueuedModal } from './QueuedModal';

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
