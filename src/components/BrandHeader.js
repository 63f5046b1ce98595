import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useStyles } from '../theme';
import Logo from './artwork/Logo';
import Skyline from './artwork/Skyline';
import VehicleImage from './artwork/VehicleImage';
import Text from './Text';

const SCENE_ASPECT_RATIO = 390 / 220;
const MIN_SCENE_WIDTH = 72;
const VAN_WIDTH_FRACTION = 0.76;

/**
 * The logo and the app's name. The header grows into the screen's free height, and draws a van in
 * the city at the size that fits there.
 * @param {{ action?: import('react').ReactNode }} props
 */
export default function BrandHeader({ action }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [sceneWidth, setSceneWidth] = useState(0);

  function fitScene({ nativeEvent: { layout } }) {
    setSceneWidth(Math.min(layout.width, layout.height * SCENE_ASPECT_RATIO));
  }

  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <Logo size={40} />
        <Text variant="heading" style={styles.name}>
          {t('appName')}
        </Text>
        {action}
      </View>
      <View onLayout={fitScene} style={styles.sceneArea}>
        {sceneWidth >= MIN_SCENE_WIDTH && (
          <View style={styles.scene}>
            <Skyline width={sceneWidth} />
            <View style={styles.van}>
              <VehicleImage vehicleClass="large" width={sceneWidth * VAN_WIDTH_FRACTION} />
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    header: { flexGrow: 1, maxHeight: 380, backgroundColor: colors.primaryMuted },
    brand: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.lg,
      paddingTop: spacing.md,
    },
    name: { flex: 1 },
    sceneArea: { flexGrow: 1, alignItems: 'center', minHeight: spacing.md },
    scene: { position: 'absolute', bottom: 0 },
    // The wheels stand on the header's bottom edge.
    van: { position: 'absolute', left: '18.5%', bottom: '-7.5%' },
  });
