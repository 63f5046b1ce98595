import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { i18n } from '../../src/i18n';
import PreviewDateTimePicker from './PreviewDateTimePicker';

const onChange = jest.fn();

beforeEach(async () => {
  await i18n.changeLanguage('ru');
  await render(
    <PreviewDateTimePicker
      value="2027-01-31T23:50"
      minimumDate="2027-01-30"
      maximumDate="2027-02-13"
      onChange={onChange}
    />,
  );
});

it('offers every day from the minimum to the maximum', () => {
  expect(screen.getAllByRole('radio')).toHaveLength(15);
});

it('keeps the time when another day is chosen', async () => {
  await userEvent.press(screen.getByRole('radio', { name: 'вторник, 2 февраля' }));

  expect(onChange).toHaveBeenCalledWith('2027-02-02T23:50');
});

it.each([
  ['Раньше', '2027-01-31T23:35'],
  ['Позже', '2027-01-31T00:05'],
])('keeps the day when %s steps the time', async (name, expectedValue) => {
  await userEvent.press(screen.getByRole('button', { name }));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

it.each(['09:05', '9:05', '9.05', '0905', '905'])('reads %j as 09:05', async (text) => {
  await fireEvent.changeText(screen.getByLabelText('Время'), text);

  expect(onChange).toHaveBeenCalledWith('2027-01-31T09:05');
});

it.each(['', '9:', '24:00', '12:60'])('keeps the value while the text is %j', async (text) => {
  await fireEvent.changeText(screen.getByLabelText('Время'), text);

  expect(onChange).not.toHaveBeenCalled();
});
