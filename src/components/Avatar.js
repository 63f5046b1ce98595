import { StyleSheet, View } from 'react-native';

import { radii, useStyles } from '../theme';
import Text from './Text';

/**
 * A circle with the first letter of a name.
 * @param {{ name: string, size?: number }} props
 */
export default function Avatar({ name, size = 40 }) {
  const styles = useStyles(createStyles);
  const [initial] = Array.from(name.toUpperCase());
  return (
    <View style={[styles.circle, { width: size, height: size }]} aria-hidden>
      <Text
        weight="semibold"
        color="onSolid"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.neutralSolid,
    },
  });
