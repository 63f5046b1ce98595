import { StyleSheet, View } from 'react-native';

import { radii, TONES, useTheme } from '../theme';
import Icon from './Icon';

/** @param {{ name: string, tone?: import('../theme/colors').Tone, size?: number }} props */
export default function IconCircle({ name, tone = 'neutral', size = 40 }) {
  const { colors } = useTheme();
  const backgroundColor = colors[TONES[tone].fill];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={TONES[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
