import { useRef } from 'react';

import ScrollContent from './ScrollContent';

/**
 * The body of a `Screen` that ends with its only input. It scrolls to the end whenever the
 * keyboard changes its height.
 * @param {{ children: import('react').ReactNode }} props
 */
export default function KeyboardScrollContent({ children }) {
  const scrollViewRef = useRef(null);
  return (
    <ScrollContent
      ref={scrollViewRef}
      onLayout={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {children}
    </ScrollContent>
  );
}
