import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { radii, sizes, spacing, useStyles } from '../../theme';
import { convertToNativeProps } from './pickerProps';

const DAY_FORMAT = { weekday: 'short', day: 'numeric', month: 'short' };

/**
 * Two rows that open the system's dialogs, because Android has no combined picker.
 * @param {import('./pickerProps').DateTimePickerProps} props
 */
export default function AndroidDateTimePicker(props) {
  const { t, i18n } = useTranslation();
  const styles = useStyles(createStyles);
  const nativeProps = convertToNativeProps(props);
  const { value } = nativeProps;

  return (
    <View style={styles.picker}>
      <ListRow
        title={t('picker.date')}
        leading={<Icon name="calendar-outline" color="primary" />}
        trailing={
          <Text variant="headline">{value.toLocaleDateString(i18n.language, DAY_FORMAT)}</Text>
        }
        onPress={() => DateTimePickerAndroid.open({ ...nativeProps, mode: 'date' })}
        style={styles.row}
      />
      <ListRow
        title={t('picker.time')}
        leading={<Icon name="time-outline" color="primary" />}
        trailing={<Text variant="headline">{format(value, 'HH:mm')}</Text>}
        onPress={() => DateTimePickerAndroid.open({ ...nativeProps, mode: 'time', is24Hour: true })}
        style={styles.row}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    picker: { gap: spacing.sm },
    row: {
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
  });
