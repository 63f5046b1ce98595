import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useConfig } from '../../hooks/useReferenceData';
import { formatAddressDetails } from '../../i18n/format';
import { radii, sizes, spacing, useStyles } from '../../theme';
import DropoffMenu from './DropoffMenu';
import StopRow from './StopRow';

/**
 * The pickup and the drop-offs. With no drop-off yet, one empty row asks for it.
 * @param {{ draft: import('../../stores/draftStore').Draft, invalidStopIndex?: number }} props
 */
export default function StopList({ draft, invalidStopIndex }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { maxDropoffCount } = useConfig();
  const [menuStopIndex, setMenuStopIndex] = useState(null);
  const { pickup, dropoffs } = draft;

  return (
    <View style={styles.list}>
      <StopRow stop={pickup} stopIndex={0} isInvalid={invalidStopIndex === 0}>
        {pickup && <PickupDetailsChip details={pickup.details} />}
      </StopRow>
      {dropoffs.length === 0 && <StopRow stop={null} stopIndex={1} />}
      {dropoffs.map((dropoff, dropoffIndex) => {
        const stopIndex = dropoffIndex + 1;
        const canAppend = stopIndex === dropoffs.length && dropoffs.length < maxDropoffCount;
        return (
          <StopRow
            key={stopIndex}
            stop={dropoff}
            stopIndex={stopIndex}
            subtitle={formatAddressDetails(dropoff.details)}
            isInvalid={invalidStopIndex === stopIndex}
          >
            <IconButton
              icon="ellipsis-horizontal"
              size={18}
              color="textSecondary"
              label={t('home.stopMenu', { address: dropoff.text })}
              onPress={() => setMenuStopIndex(stopIndex)}
            />
            {canAppend && (
              <IconButton
                icon="add"
                label={t('home.addDropoff')}
                onPress={() => navigation.navigate('AddressSearch', { stopIndex: stopIndex + 1 })}
              />
            )}
          </StopRow>
        );
      })}
      {menuStopIndex !== null && (
        <DropoffMenu
          dropoffs={dropoffs}
          stopIndex={menuStopIndex}
          onClose={() => setMenuStopIndex(null)}
        />
      )}
    </View>
  );
}

function PickupDetailsChip({ details }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const genericLabel = formatAddressDetails(details)
    ? t('home.detailsFilledChip')
    : t('home.detailsChip');

  return (
    <Touchable
      aria-label={t('home.stopDetails')}
      onPress={() => navigation.navigate('AddressDetails', { stopIndex: 0 })}
      style={styles.chipTarget}
    >
      <View style={styles.chip}>
        <Text variant="caption" weight="medium" color="textSecondary">
          {details?.floor ? t('addressPart.floor', { value: details.floor }) : genericLabel}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    list: { borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
    chipTarget: {
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
    },
    chip: {
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
  });
