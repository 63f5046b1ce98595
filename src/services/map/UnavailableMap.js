import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';

/** @import { MapProps } from './mapProps' */

/**
 * @param {MapProps} props
 * @returns {React.ReactNode}
 */
export default function UnavailableMap({ onLoadStateChange }) {
  const { colors } = useTheme();
  const reportFailure = useEffectEvent(() => onLoadStateChange?.('failed'));

  useEffect(() => {
    reportFailure();
  }, []);

  return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapLand }]} />;
}
