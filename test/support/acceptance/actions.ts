import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

type Name = string | RegExp;

/** Waits for the control `name` to be enabled, then presses it. */
export async function press(name: Name, role = 'button') {
  const control = await waitFor(() => screen.getByRole(role, { name, disabled: false }));
  await act(async () => void fireEvent.press(control));
}

export function openTab(name: 'Inventory' | 'Checkout' | 'Sales' | 'Profile') {
  return press(name, 'tab');
}

/** Replaces the text of the field labelled `label`. */
export async function fill(label: Name, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Presses a button of the open confirmation dialog. */
export async function answerConfirmation(name: Name) {
  const button = within(await screen.findByTestId('confirmation')).getByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

/** Selects `value` in the `PickerField` labelled `label`. */
export async function pickOption(label: string, value: string) {
  if (Platform.OS === 'ios') await press(label);
  const picker = await screen.findByTestId(`picker-${label}`);
  await act(async () => void fireEvent(picker, 'valueChange', value));
  if (Platform.OS === 'ios') await press('Done');
}

/** Presses the system's back button on Android, and the header's on iOS. */
export async function goBack() {
  if (Platform.OS === 'ios') await press('Back');
  else await act(async () => BackHandler.mockPressBack());
}
