import RNDateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ServicesContext } from '../../shared/services/ServicesContext';
import { Dialog } from '../../shared/ui/overlays/Dialog';
import { UiProvider } from '../../shared/ui/UiProvider';
import { IosDateTimePicker } from './IosDateTimePicker';
import { NativeLinearGradient } from './NativeLinearGradient';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const OPTIONS = {
  mode: 'date',
  value: new Date(2027, 2, 2),
  minimumDate: new Date(2027, 2, 1),
  maximumDate: new Date(2027, 2, 9),
};

const renderPickerInDialog = async (value = OPTIONS.value) => {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  await render(
    <ServicesContext value={{ components: { LinearGradient: NativeLinearGradient } }}>
      <UiProvider isDark>
        <Dialog isOpen title="Parent dialog" onClose={jest.fn()}>
          <IosDateTimePicker {...OPTIONS} {...callbacks} value={value} title="Start date" />
        </Dialog>
      </UiProvider>
    </ServicesContext>,
  );
  return callbacks;
};

const getSpinnerProps = () => RNDateTimePicker.mock.lastCall[0];
const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

describe('IosDateTimePicker', () => {
  it("shows a spinner in the app's theme and locale", async () => {
    await renderPickerInDialog();

    expect(getSpinnerProps()).toMatchObject({
      ...OPTIONS,
      display: 'spinner',
      themeVariant: 'dark',
      locale: 'en_US',
    });
  });

  it('confirms only the last selection', async () => {
    const { onConfirm } = await renderPickerInDialog();
    await act(() => getSpinnerProps().onValueChange({}, new Date(2027, 2, 3)));
    await act(() => getSpinnerProps().onValueChange({}, new Date(2027, 2, 4)));

    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[new Date(2027, 2, 4)]]);
  });

  it.each([
    ['minimumDate', new Date(2026, 0, 1)],
    ['maximumDate', new Date(2028, 0, 1)],
  ])('confirms %s for a value beyond it', async (limitName, value) => {
    const { onConfirm } = await renderPickerInDialog(value);

    await pressButton('Done');

    expect(onConfirm).toHaveBeenCalledWith(OPTIONS[limitName]);
  });

  it('dismisses on Cancel', async () => {
    const { onConfirm, onDismiss } = await renderPickerInDialog();

    await pressButton('Cancel');

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
