import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { i18n } from '../../i18n';
import DateTimePicker from './DateTimePicker';

const onChange = jest.fn();

beforeEach(async () => {
  await i18n.changeLanguage('ru');
  await render(
    <DateTimePicker
      value="2027-01-09T14:30"
      minimumDate="2027-01-09"
      maximumDate="2027-01-23"
      onChange={onChange}
    />,
  );
});

if (Platform.OS === 'ios') {
  it('sets the wheels to the wall-clock value', () => {
    expect(screen.getByTestId('date-time-wheels')).toHaveProp(
      'date',
      new Date(2027, 0, 9, 14, 30).getTime(),
    );
  });

  it('allows the whole of the first and the last day', () => {
    expect(screen.getByTestId('date-time-wheels').props).toMatchObject({
      minimumDate: new Date(2027, 0, 9).getTime(),
      maximumDate: new Date(2027, 0, 23, 23, 59, 59, 999).getTime(),
    });
  });

  it('reports the chosen wall-clock time', async () => {
    await fireEvent(screen.getByTestId('date-time-wheels'), 'change', {
      nativeEvent: { timestamp: new Date(2027, 0, 12, 9, 5).getTime() },
    });

    expect(onChange.mock.calls).toEqual([['2027-01-12T09:05']]);
  });
}

if (Platform.OS === 'android') {
  it.each([
    [/Дата/, /сб, 9 янв/],
    [/Время/, /14:30/],
  ])('shows the value in the row %s', (name, expectedText) => {
    expect(screen.getByRole('button', { name })).toHaveTextContent(expectedText);
  });

  it.each([
    [/Дата/, { mode: 'date', maximumDate: new Date(2027, 0, 23, 23, 59, 59, 999) }],
    [/Время/, { mode: 'time', value: new Date(2027, 0, 9, 14, 30), is24Hour: true }],
  ])('opens the dialog of the row %s', async (name, expectedOptions) => {
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementationOnce(() => {});

    await userEvent.press(screen.getByRole('button', { name }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
      expect.objectContaining(expectedOptions),
    );
  });

  it('reports the chosen wall-clock time', async () => {
    mockAndroidDialogDateChange(new Date(2027, 0, 12, 14, 30));

    await userEvent.press(screen.getByRole('button', { name: /Дата/ }));

    expect(onChange.mock.calls).toEqual([['2027-01-12T14:30']]);
  });

  it('keeps the value when the dialog is dismissed', async () => {
    mockAndroidDialogDismissal();

    await userEvent.press(screen.getByRole('button', { name: /Время/ }));

    expect(onChange).not.toHaveBeenCalled();
  });
}
