import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_WIDTH = 360;

/** True on small phones and with large text, where a row must stack its controls. */
export function useIsNarrowLayout(
  minimumWidth = MINIMUM_REGULAR_WIDTH,
): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minimumWidth;
}
