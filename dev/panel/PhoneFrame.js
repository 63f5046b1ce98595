import { format } from 'date-fns/format';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Icon from '../../src/components/Icon';
import Text from '../../src/components/Text';
import { radii, spacing, useStyles } from '../../src/theme';

export const FRAME_NAME = 'phone';
export const FRAME_INSETS = { top: 48, bottom: 28 };

const SCREEN_SIZE = { width: 390, height: 844 };
const SCREEN_RADIUS = 46;
const BEZEL_WIDTH = 10;
const BEZEL_COLOR = '#050807';
const FRAME_HEIGHT = SCREEN_SIZE.height + 2 * BEZEL_WIDTH;

/**
 * This page again in a phone-sized iframe, so that modals and window dimensions are the phone's.
 * @param {{ iframeRef: import('react').Ref<HTMLIFrameElement>, time?: string }} props
 */
export default function PhoneFrame({ iframeRef, time }) {
  const styles = useStyles(createStyles);
  const windowHeight = useWindowDimensions().height;
  const scale = Math.min(1, (windowHeight - 2 * spacing.lg) / FRAME_HEIGHT);

  return (
    <View style={[styles.bezel, { transform: [{ scale }] }]}>
      <View style={styles.screen}>
        <iframe
          ref={iframeRef}
          name={FRAME_NAME}
          title="Kuzovok"
          src={window.location.href}
          style={{ ...SCREEN_SIZE, border: 0 }}
        />
        {time && (
          <Text variant="headline" style={styles.statusTime}>
            {format(time, 'HH:mm')}
          </Text>
        )}
        <View style={styles.cameraCutout} />
        <View style={styles.statusIcons}>
          <Icon name="cellular" size={16} />
          <Icon name="wifi" size={17} />
          <Icon name="battery-full" size={24} />
        </View>
        <View style={styles.homeIndicator} />
      </View>
    </View>
  );
}

const OVERLAY_STYLE = { position: 'absolute', pointerEvents: 'none' };

const createStyles = (colors) =>
  StyleSheet.create({
    bezel: {
      padding: BEZEL_WIDTH,
      borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
      backgroundColor: BEZEL_COLOR,
      boxShadow: `0 0 0 2px ${colors.neutralSolid}, 0 24px 60px ${colors.shadow}`,
    },
    screen: { overflow: 'hidden', borderRadius: SCREEN_RADIUS, backgroundColor: colors.background },
    statusTime: { ...OVERLAY_STYLE, top: 14, left: 48 },
    cameraCutout: {
      ...OVERLAY_STYLE,
      top: 10,
      alignSelf: 'center',
      width: 108,
      height: 30,
      borderRadius: radii.pill,
      backgroundColor: BEZEL_COLOR,
    },
    statusIcons: {
      ...OVERLAY_STYLE,
      top: 13,
      right: 32,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
    },
    homeIndicator: {
      ...OVERLAY_STYLE,
      bottom: 8,
      alignSelf: 'center',
      width: 134,
      height: 5,
      borderRadius: radii.pill,
      backgroundColor: colors.text,
    },
  });
