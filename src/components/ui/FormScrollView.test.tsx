import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

/** Renders a field from y = 500 to 600 in a viewport of 700 points. */
function renderForm() {
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_content, onSuccess) => onSuccess(0, 500, 320, 100));
  render(
    <FormScrollView testID="form">
      <TextField label="Description" />
    </FormScrollView>,
  );
  setViewportHeight(700);
  scrollTo.mockClear();
}

function setViewportHeight(height: number) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

function showKeyboard() {
  setViewportHeight(300);
}

it('scrolls to the focused field when the keyboard shrinks the viewport', () => {
  renderForm();
  fireEvent(screen.getByLabelText('Description'), 'focus');

  showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 308 }]]);
});

it('scrolls to a field that gets the focus while the keyboard is open', () => {
  renderForm();
  showKeyboard();

  fireEvent(screen.getByLabelText('Description'), 'focus');

  expect(scrollTo.mock.calls).toEqual([[{ y: 308 }]]);
});

it('does not scroll to a field without the focus', () => {
  renderForm();

  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});
