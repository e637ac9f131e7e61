import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '../../../src/device/native/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CHOSEN_DAY = new Date(2030, 4, 2, 9);

function renderPicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <NativeDatePicker
      label="Starts"
      mode="datetime"
      value={new Date(2030, 4, 1, 9)}
      scheme="light"
      {...handlers}
    />,
  );
  return handlers;
}

afterEach(() => jest.restoreAllMocks());

it('reports the value of the inline picker on iOS', () => {
  const { onChange } = renderPicker();
  fireEvent(screen.getByLabelText('Starts'), 'valueChange', {}, CHOSEN_DAY);
  expect(onChange).toHaveBeenCalledWith(CHOSEN_DAY);
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('combines the date dialog and the time dialog', async () => {
    DateTimePickerAndroid.open.mockImplementation(({ mode, value, onValueChange }) =>
      onValueChange({}, mode === 'date' ? CHOSEN_DAY : new Date(new Date(value).setHours(18))),
    );
    const { onChange } = renderPicker();
    await waitFor(() => expect(onChange).toHaveBeenCalledWith(new Date(2030, 4, 2, 18)));
  });

  it.each(['onDismiss', 'onError'])('closes without a change after %s', async callbackName => {
    DateTimePickerAndroid.open.mockImplementation(options => options[callbackName]());
    const { onChange, onClose } = renderPicker();
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(onChange).not.toHaveBeenCalled();
  });
});
