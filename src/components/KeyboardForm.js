import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardEvents,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The space under the caret for the rest of its field, and for an error or a button below that.
const CARET_MARGIN = 104;

/**
 * The scrolling body of a form that reaches the bottom of the screen. `footer` stays above the
 * keyboard, and the focused field above `footer`.
 * @param {import('react-native').ScrollViewProps & { footer: import('react').ReactNode }} props
 */
export default function KeyboardForm({ footer, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);

  // The scroll view follows the keyboard's animation, which an auto-focused field may not get.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.assureFocusedInputVisible(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        {...scrollViewProps}
      />
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={{ marginBottom: insets.bottom }}
      >
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
      </KeyboardStickyView>
    </>
  );
}
