import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const OPTIONS = {
  mode: 'date',
  value: new Date(2027, 2, 2),
  minimumDate: new Date(2027, 2, 1),
  maximumDate: new Date(2027, 2, 9),
};
const props = { ...OPTIONS, title: 'Start date', onConfirm: jest.fn(), onDismiss: jest.fn() };

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

describe('AndroidDateTimePicker', () => {
  it("opens the dialog with the limits and the device's clock format", async () => {
    await render(<AndroidDateTimePicker {...props} />);

    expect(getDialogOptions()).toMatchObject({ ...OPTIONS, is24Hour: true });
  });

  it('does not open the dialog again when its props change', async () => {
    const { rerender } = await render(<AndroidDateTimePicker {...props} />);

    await rerender(<AndroidDateTimePicker {...props} value={new Date(0)} onDismiss={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the selected date', async () => {
    await render(<AndroidDateTimePicker {...props} />);

    getDialogOptions().onValueChange({}, OPTIONS.maximumDate);

    expect(props.onConfirm.mock.calls).toEqual([[OPTIONS.maximumDate]]);
  });

  it.each(['onDismiss', 'onError'])("dismisses on the dialog's %s", async callbackName => {
    await render(<AndroidDateTimePicker {...props} />);

    getDialogOptions()[callbackName]();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', async () => {
    const { unmount } = await render(<AndroidDateTimePicker {...props} />);

    await unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
