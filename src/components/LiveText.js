import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import Text from './Text';

/**
 * Text that screen readers announce when it changes; an alert is also announced when it appears.
 * React Native's Text ignores `aria-live`, and iOS has no live regions.
 * @param {import('react').ComponentProps<typeof Text> & { children: string }} props
 */
export default function LiveText({ children: text, ...props }) {
  const previousTextRef = useRef(props.role === 'alert' ? null : text);

  useEffect(() => {
    if (text !== previousTextRef.current) AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);

  return <Text {...props}>{text}</Text>;
}
