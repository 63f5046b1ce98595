import { StyleSheet, View } from 'react-native';

import { radii, useStyles } from '../../theme';
import IconCircle from '../IconCircle';
import Skyline from './Skyline';
import VehicleImage from './VehicleImage';

/**
 * The artwork of empty and error states: a van in the city, under a sign with `icon`.
 * @param {{ icon: string, tone: import('../../theme/colors').Tone }} props
 */
export default function VanScene({ icon, tone }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.scene} aria-hidden>
      <Skyline width={240} />
      <View style={styles.van}>
        <VehicleImage vehicleClass="medium" width={170} />
      </View>
      <View style={styles.sign}>
        <IconCircle name={icon} tone={tone} size={48} />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scene: { paddingBottom: 10 },
    van: { position: 'absolute', left: 40, bottom: 0 },
    sign: {
      position: 'absolute',
      top: 10,
      right: 16,
      padding: 4,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: `0 2px 10px ${colors.shadow}`,
    },
  });
