import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme';
import { convertToNativeProps } from './pickerProps';

// Both locales use the 24-hour clock, like the rest of the app.
const PICKER_LOCALES = { ru: 'ru_RU', en: 'en_GB' };

/**
 * The system's day, hour and minute wheels.
 * @param {import('./pickerProps').DateTimePickerProps} props
 */
export default function IosDateTimePicker(props) {
  const { i18n } = useTranslation();
  const { isDark } = useTheme();

  return (
    <NativeDateTimePicker
      {...convertToNativeProps(props)}
      mode="datetime"
      display="spinner"
      locale={PICKER_LOCALES[i18n.language]}
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.picker}
      testID="date-time-wheels"
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
