import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import StopMarker from '../../components/StopMarker';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { spacing, useStyles } from '../../theme';

/**
 * One address of the form; it opens the search. `children` are its trailing controls.
 * @param {{
 *   stop: import('../../stores/draftStore').Stop | null,
 *   stopIndex: number,
 *   subtitle?: string,
 *   isInvalid?: boolean,
 *   children?: import('react').ReactNode,
 * }} props
 */
export default function StopRow({ stop, stopIndex, subtitle, isInvalid, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isPickup = stopIndex === 0;
  const fieldName = isPickup ? t('home.pickup') : t('home.dropoff');

  return (
    <View style={styles.row}>
      {!isPickup && <View style={styles.divider} />}
      <Touchable
        aria-label={stop ? `${fieldName}: ${stop.text}` : fieldName}
        onPress={() => navigation.navigate('AddressSearch', { stopIndex })}
        style={[styles.field, !stop && styles.emptyField]}
      >
        <StopMarker isPickup={isPickup} />
        <View style={styles.texts}>
          {stop ? (
            <Text weight="medium" color={isInvalid ? 'danger' : 'text'} numberOfLines={2}>
              {stop.text}
            </Text>
          ) : (
            <Text color="textSecondary">{fieldName}</Text>
          )}
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {!stop && <Icon name="search" size={20} />}
      </Touchable>
      {children}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
    divider: {
      position: 'absolute',
      top: 0,
      left: 14,
      right: 14,
      height: 1,
      backgroundColor: colors.border,
    },
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 48,
      paddingLeft: 14,
      paddingVertical: spacing.xs,
    },
    emptyField: { paddingRight: spacing.md },
    texts: { flex: 1 },
  });
