import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Returns whether a list is scrolled past `offset`, and the list's `onScroll`. */
export function useIsScrolled(
  offset: number,
): [boolean, ScrollViewProps['onScroll']] {
  const [isScrolled, setIsScrolled] = useState(false);
  return [
    isScrolled,
    ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > offset),
  ];
}
