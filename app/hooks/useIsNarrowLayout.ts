import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on small phones and with large text, where a row must stack its controls. */
export function useIsNarrowLayout(minimumWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minimumWidth;
}
