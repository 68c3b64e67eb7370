import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_WIDTH = 360;

/** True on small phones and with large text, where a row must stack its controls. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MINIMUM_REGULAR_WIDTH;
}
