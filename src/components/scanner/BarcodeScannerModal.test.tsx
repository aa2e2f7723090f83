import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { fakeCamera } from '../../../test/support/native/mocks/expoCamera';
import { ModalQueueProvider } from '../ui';
import { BarcodeScannerModal } from './BarcodeScannerModal';

function renderScanner() {
  const props = { onScan: jest.fn(), onClose: jest.fn(), onOpenSettings: jest.fn() };
  render(<BarcodeScannerModal isOpen {...props} />, { wrapper: ModalQueueProvider });
  return props;
}

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  fakeCamera.reset();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

it('asks for an undetermined permission and opens the camera', async () => {
  fakeCamera.setPermission('undetermined');

  renderScanner();

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

it('offers Open Settings when the permission is denied', async () => {
  fakeCamera.setPermission('denied');
  const { onOpenSettings } = renderScanner();

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(onOpenSettings).toHaveBeenCalled();
});

it('opens the camera on return from Settings with the permission', async () => {
  fakeCamera.setPermission('denied');
  renderScanner();
  await screen.findByText('Camera access is off');

  fakeCamera.setPermission('granted');
  await setAppState('active');

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

it('releases the camera in the background', async () => {
  renderScanner();
  await screen.findByTestId('camera');

  await setAppState('background');

  expect(screen.queryByTestId('camera')).toBeNull();
});

it('reports only the first code', async () => {
  const { onScan } = renderScanner();
  await screen.findByTestId('camera');

  act(() => ['A1', 'B2'].forEach(fakeCamera.emitBarcode));

  expect(onScan.mock.calls).toEqual([['A1']]);
});
