import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Text } from 'react-native';

import {
  advanceTime,
  pressButton,
  renderWithProviders,
} from '../../../test/support/renderWithProviders';
import { Button } from './controls/Button';
import { QueryContent } from './feedback/QueryContent';
import { useShowToast } from './feedback/useShowToast';
import { FormTextField } from './fields/FormTextField';
import { PickerField } from './fields/PickerField';
import { SearchField } from './fields/SearchField';
import { CollapsibleCard } from './layout/CollapsibleCard';
import { Dialog } from './overlays/Dialog';
import { Sheet } from './overlays/Sheet';

beforeEach(() => jest.useFakeTimers());

describe('Button', () => {
  it('ignores presses while loading', async () => {
    const onPress = jest.fn();
    await renderWithProviders(<Button label="Save" isLoading onPress={onPress} />);
    await pressButton('Save');
    expect(onPress).not.toHaveBeenCalled();
  });

  it('shows a spinner only after one second of loading', async () => {
    await renderWithProviders(<Button label="Save" isLoading onPress={jest.fn()} />);
    await advanceTime(999);
    expect(screen.queryByLabelText('Loading')).toBeNull();
    await advanceTime(1);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});

describe('toast', () => {
  const ToastButton = ({ onUndo }) => {
    const showToast = useShowToast();
    return <Button label="Take" onPress={() => showToast({ message: 'Dose taken', onUndo })} />;
  };

  const renderToast = async (onUndo?) => {
    await renderWithProviders(<ToastButton onUndo={onUndo} />);
    await pressButton('Take');
  };

  it('is announced', async () => {
    await renderToast();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Dose taken');
  });

  it('closes six seconds after the latest toast was shown', async () => {
    await renderToast();
    await advanceTime(3000);
    await pressButton('Take');
    await advanceTime(5999);
    expect(screen.getByText('Dose taken')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.queryByText('Dose taken')).toBeNull();
  });

  it('calls onUndo and closes when Undo is pressed', async () => {
    const onUndo = jest.fn();
    await renderToast(onUndo);
    await pressButton('Undo');
    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Dose taken')).toBeNull();
  });
});

describe('a toast that precedes a dialog', () => {
  const ToastAndDialog = ({ tone }) => {
    const showToast = useShowToast();
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Show" onPress={() => showToast({ message: 'Toast', tone })} />
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <Dialog isOpen={isOpen} onClose={jest.fn()} title="Dialog" />
      </>
    );
  };

  it.each([
    ['error', 'Toast'],
    ['success', 'Dialog'],
  ])('with the tone %s leaves the %s on top', async (tone, expectedText) => {
    await renderWithProviders(<ToastAndDialog tone={tone} />);

    await pressButton('Show');
    await pressButton('Open');

    expect(screen.getAllByText(/Toast|Dialog/).at(-1)).toHaveTextContent(expectedText);
  });
});

describe('CollapsibleCard', () => {
  it.each([
    [false, 'Summary'],
    [true, 'Content'],
  ])('with isExpanded %s shows only the %s', async (isExpanded, expectedText) => {
    await renderWithProviders(
      <CollapsibleCard title="Stock" summary="Summary" isExpanded={isExpanded} onToggle={jest.fn()}>
        <Text>Content</Text>
      </CollapsibleCard>,
    );

    expect(screen.getByText(/Summary|Content/)).toHaveTextContent(expectedText);
    expect(screen.getByRole('button', { expanded: isExpanded })).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('submits the text of a FormTextField inside a sheet', async () => {
    const onSubmit = jest.fn();
    const Form = () => {
      const { control, handleSubmit } = useForm({ defaultValues: { amount: '' } });
      return (
        <Sheet isOpen onClose={jest.fn()} title="Refill">
          <FormTextField control={control} name="amount" label="Amount" />
          <Button label="Save" onPress={handleSubmit(values => onSubmit(values))} />
        </Sheet>
      );
    };
    await renderWithProviders(<Form />);
    await fireEvent.changeText(screen.getByLabelText('Amount'), '30');
    await pressButton('Save');
    expect(onSubmit).toHaveBeenCalledWith({ amount: '30' });
  });

  it('offers to clear a SearchField only while it has text', async () => {
    const Search = () => {
      const [text, setText] = useState('war');
      return <SearchField label="Search" value={text} onChangeText={setText} />;
    };
    await renderWithProviders(<Search />);

    await pressButton('Clear search');

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
    expect(screen.queryByRole('button', { name: 'Clear search' })).toBeNull();
  });

  it('reports a numeric PickerField option as a number', async () => {
    const onChange = jest.fn();
    const options = [5, 10].map(value => ({ value, label: `${value} minutes` }));
    await renderWithProviders(
      <PickerField label="Snooze" options={options} value={5} onChange={onChange} />,
    );
    await pressButton('Snooze, 5 minutes');
    await fireEvent(screen.getByLabelText('Snooze'), 'valueChange', '10');
    expect(onChange).toHaveBeenCalledWith(10);
  });
});

describe('QueryContent', () => {
  it('refetches a failed query when Try again is pressed', async () => {
    const query = { data: undefined, isError: true, refetch: jest.fn() };
    await renderWithProviders(<QueryContent query={query}>{() => null}</QueryContent>);
    await pressButton('Try again');
    expect(query.refetch).toHaveBeenCalledTimes(1);
  });
});
