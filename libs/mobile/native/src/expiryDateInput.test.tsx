import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { ServicesContext } from '@snipstow/core';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createExpiryDateInput } from './expiryDateInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderDateInput(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const { View } = createExpiryDateInput();
  const callbacks = { onChange: jest.fn(), onDismiss: jest.fn() };
  const createElement = (value) => (
    <ServicesContext value={{ logger: { logError: jest.fn() } }}>
      <View value={value} {...callbacks} />
    </ServicesContext>
  );
  const { rerender } = render(createElement('2027-03-14'));
  const picker = platform === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return {
    ...callbacks,
    pickerProps: picker.mock.lastCall[0],
    setValue: (value) => rerender(createElement(value)),
  };
}

describe.each(['ios', 'android'])('%s', (platform) => {
  it('starts at local noon of the given day', () => {
    const { pickerProps } = renderDateInput(platform);

    expect(pickerProps.value).toEqual(new Date(2027, 2, 14, 12));
  });

  it.each([0, 23])('reports the local day of a date picked at hour %i', (hour) => {
    const { pickerProps, onChange } = renderDateInput(platform);

    pickerProps.onValueChange({}, new Date(2027, 11, 31, hour));

    expect(onChange).toHaveBeenCalledWith('2027-12-31');
  });
});

it('does not reopen the Android dialog when its props change', () => {
  const { setValue } = renderDateInput('android');

  setValue('2027-03-15');

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('reports a dismissal when the Android dialog cannot open', () => {
  const { pickerProps, onDismiss } = renderDateInput('android');

  pickerProps.onError(new Error('not attached to an Activity'));

  expect(onDismiss).toHaveBeenCalled();
});
