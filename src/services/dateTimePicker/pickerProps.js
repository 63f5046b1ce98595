import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/**
 * The picker works in wall-clock time, and the caller converts it to the city's timezone: the
 * native `timeZoneName` option is unreliable.
 * @typedef {object} DateTimePickerProps
 * @property {string} value `yyyy-MM-ddTHH:mm`.
 * @property {string} minimumDate `yyyy-MM-dd`. Android cannot limit the time of day.
 * @property {string} maximumDate `yyyy-MM-dd`, inclusive.
 * @property {(value: string) => void} onChange
 */

/**
 * Converts the props to those of the native picker, which takes dates in the phone's timezone.
 * @param {DateTimePickerProps} props
 * @returns {{ value: Date, minimumDate: Date, maximumDate: Date, onValueChange: Function }}
 */
export function convertToNativeProps({ value, minimumDate, maximumDate, onChange }) {
  return {
    value: parseISO(value),
    minimumDate: parseISO(minimumDate),
    maximumDate: endOfDay(parseISO(maximumDate)),
    onValueChange: (_event, date) => onChange(format(date, "yyyy-MM-dd'T'HH:mm")),
  };
}
