import { useFonts } from 'expo-font';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing, useStyles } from '../../src/theme';
import { fontAssets } from '../../src/theme/fontAssets';
import ControlPanel from './ControlPanel';
import PhoneFrame from './PhoneFrame';
import { useDevServer } from './useDevServer';

/**
 * The app in a phone frame, beside the control panel.
 * @param {{ apiUrl: string }} props
 */
export default function DesktopPreview({ apiUrl }) {
  const styles = useStyles(createStyles);
  const iframeRef = useRef(null);
  const devServer = useDevServer(apiUrl);
  useFonts(fontAssets);

  function emitPushMessage(message) {
    iframeRef.current.contentWindow.preview?.emitPushMessage(message);
  }

  return (
    <View style={styles.page}>
      <PhoneFrame iframeRef={iframeRef} time={devServer.state?.time} />
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <ControlPanel devServer={devServer} onPushMessage={emitPushMessage} />
      </ScrollView>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    page: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
      // Unlike 'hidden', this cannot be scrolled by focusing a field in the scaled frame.
      overflow: 'clip',
      backgroundColor: colors.surfaceMuted,
    },
    panel: { flexGrow: 0, width: 460, maxHeight: '100%' },
    panelContent: { padding: spacing.lg },
  });
